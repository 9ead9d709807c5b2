import { isWithin } from '@bilberry/domain/parseNumber.js';
import { RANGES } from '@bilberry/domain/profile.js';
import { dailyProteinG, isProteinRestricted, splitEnergy } from '@bilberry/domain/targets.js';
import { useState } from 'react';
import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';

const KEYS = ['kcal', 'proteinG', 'carbsG', 'fatG', 'fiberG'];

/** The targets as the user edits them. Nothing is stored until `save`. */
export function useTargetsForm() {
  const { format } = useI18n();
  const { changeProfile } = useActions();
  const profile = useAppState((state) => state.profile);
  const targets = useAppState((state) => state.targets);
  const [typed, setTyped] = useState({});

  // While the targets are still the formula's, the untouched ones follow the typed calories.
  const typedKcal = format.parse(typed.kcal ?? '');
  const followsCalories = !targets.manual && isWithin(typedKcal, RANGES.kcal);
  const suggested = followsCalories
    ? { ...splitEnergy(typedKcal, dailyProteinG(profile)), proteinG: targets.proteinG }
    : targets;

  const textOf = (key) =>
    typed[key] ?? (suggested[key] === null ? '' : format.forTyping(Math.round(suggested[key])));
  const numberOf = (key) => format.parse(textOf(key));

  // A clinician's protein is kept apart from the manual targets, and may be left empty.
  const isFromClinician = (key) => key === 'proteinG' && isProteinRestricted(profile);
  const fields = KEYS.map((key) => ({
    key,
    value: textOf(key),
    range: isFromClinician(key) && textOf(key) === '' ? undefined : RANGES[key],
  }));
  const isValid = fields.every(({ key, range }) => !range || isWithin(numberOf(key), range));

  function changes() {
    const manualKeys = KEYS.filter((key) => !isFromClinician(key));
    const manualTargets = Object.fromEntries(
      manualKeys.map((key) => [key, Math.round(numberOf(key))]),
    );
    return {
      ...(manualKeys.some((key) => key in typed) && { manualTargets }),
      ...(isFromClinician('proteinG') &&
        'proteinG' in typed && { clinicianProteinG: numberOf('proteinG') || null }),
    };
  }

  function reset() {
    setTyped({});
    changeProfile({ manualTargets: null });
  }

  return {
    fields,
    isValid,
    isChanged: Object.keys(typed).length > 0,
    type: (key, text) => setTyped({ ...typed, [key]: text }),
    save: () => changeProfile(changes()),
    reset,
  };
}
