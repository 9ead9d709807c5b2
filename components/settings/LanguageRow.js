import { LANGUAGE_CODES, LANGUAGES } from '@bilberry/domain/languages.js';
import { useActions, useI18n } from '../../contexts/AppContext.js';
import ChoiceRow from '../ChoiceRow.js';

export default function LanguageRow() {
  const { t, language } = useI18n();
  const { chooseLanguage } = useActions();
  return (
    <ChoiceRow
      icon="translate"
      label={t('settings.language')}
      options={LANGUAGE_CODES}
      describe={(code) => ({ label: LANGUAGES[code].ownName })}
      value={language}
      onChoose={chooseLanguage}
    />
  );
}
