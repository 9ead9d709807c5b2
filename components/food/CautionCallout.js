import { useI18n } from '../../contexts/AppContext.js';
import Callout from '../Callout.js';
import { restrictionName } from './restrictionName.js';

export default function CautionCallout({ caution }) {
  const { t, format } = useI18n();
  const { kind, subject, code, item, nutrient, amount, source, text } = caution;
  const isFromModel = source === 'ai';
  const values = { item, amount: nutrient && format.nutrient(nutrient, amount) };
  return (
    <Callout
      tone="caution"
      icon={kind === 'medication' ? 'pill' : 'heart-pulse'}
      title={restrictionName(t, kind, subject)}
      body={isFromModel ? text : t(`safety.caution.${code}`, values)}
      footnote={isFromModel ? t('safety.fromModel') : t('safety.fromSource', { source })}
    />
  );
}
