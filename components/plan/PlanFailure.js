import { useAppState, useI18n } from '../../contexts/AppContext.js';
import Callout from '../Callout.js';
import ErrorCallout from '../ErrorCallout.js';

/** Why the last generation for `date` changed nothing. */
export default function PlanFailure({ date }) {
  const { t } = useI18n();
  const failure = useAppState((state) => state.planFailure);
  if (failure?.date !== date) return null;
  if (failure.code) return <ErrorCallout code={failure.code} />;
  return (
    <Callout
      tone="caution"
      icon="alert-circle"
      title={t('plan.noMeals')}
      body={t(`plan.unfilled.${failure.reason}`)}
    />
  );
}
