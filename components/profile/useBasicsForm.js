import { BODY_FIELDS, fieldsFromBody, figureFromFields } from '@bilberry/domain/bodyFields.js';
import { withAllowedGoal } from '@bilberry/domain/profile.js';
import { useState } from 'react';
import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** The basics as the user edits them. Nothing is stored until `save`. */
export function useBasicsForm() {
  const { format } = useI18n();
  const { changeProfile, changeSettings } = useActions();
  const stored = useAppState((state) => state.profile);
  const units = useAppState((state) => state.settings.units);
  const year = new Date().getFullYear();

  const storedBody = {
    age: year - stored.birthYear,
    heightCm: stored.heightCm,
    weightKg: stored.weightKg,
  };
  const [choices, setChoices] = useState({});
  const [body, setBody] = useState(storedBody);
  const [typed, setTyped] = useState(() => mapValues(fieldsFromBody(storedBody), format.forTyping));

  function type(field, text) {
    const texts = { ...typed, [field]: text };
    setTyped(texts);
    setBody({ ...body, ...figureFromFields(field, mapValues(texts, format.parse)) });
  }

  function changeUnits(chosen) {
    setTyped(mapValues(fieldsFromBody(body), format.forTyping));
    changeSettings({ units: chosen });
  }

  const isValid = Object.values(body).every(Number.isFinite);
  const { age, ...size } = isValid ? body : storedBody;
  const changes = { ...choices, ...size, birthYear: year - age };
  return {
    year,
    profile: withAllowedGoal({ ...stored, ...changes }, year),
    fields: BODY_FIELDS[units],
    typed,
    units,
    isValid,
    isChanged: !isValid || Object.keys(changes).some((key) => changes[key] !== stored[key]),
    type,
    changeUnits,
    choose: (choice) => setChoices({ ...choices, ...choice }),
    save: () => changeProfile(changes),
  };
}
