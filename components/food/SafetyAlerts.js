import { useEffect } from 'react';
import { useI18n } from '../../contexts/AppContext.js';
import Callout from '../Callout.js';
import { haptics } from '../haptics.js';
import CautionCallout from './CautionCallout.js';
import { restrictionName } from './restrictionName.js';
import { statusLook } from './statusLook.js';

/** Verdicts with one reason share one card. */
function groupByReason(verdicts) {
  const groups = new Map();
  for (const { tag, ...reason } of verdicts) {
    const key = JSON.stringify(reason);
    groups.set(key, { ...reason, key, tags: [...(groups.get(key)?.tags ?? []), tag] });
  }
  return [...groups.values()];
}

function Verdicts({ compliance, status }) {
  const { t, format } = useI18n();
  const verdicts = compliance.filter((verdict) => verdict.status === status);
  return groupByReason(verdicts).map(({ key, kind, tags, note, item }) => {
    const names = tags.map((tag) =>
      restrictionName(t, kind === 'diet' ? 'diet' : 'allergenInSentence', tag),
    );
    const title = t(`safety.alert.${kind}.${status}`, { names: format.list(names) });
    return (
      <Callout
        key={key}
        {...statusLook[status]}
        title={title}
        body={t(`safety.note.${note}`, { item })}
      />
    );
  });
}

/** Everything that is not OK, worst first, for the top of a page. */
export default function SafetyAlerts({ safety: { compliance, cautions, unchecked } }) {
  const { t, format } = useI18n();
  const isAlarming = cautions.length > 0 || compliance.some(({ status }) => status === 'fail');

  useEffect(() => {
    if (isAlarming) haptics.warning();
  }, [isAlarming]);

  return (
    <>
      <Verdicts compliance={compliance} status="fail" />
      {cautions.map((caution, index) => (
        <CautionCallout key={index} caution={caution} />
      ))}
      <Verdicts compliance={compliance} status="warn" />
      {unchecked.length > 0 && (
        <Callout
          tone="check"
          icon="help-circle"
          title={t('safety.unchecked.title', { names: format.list(unchecked) })}
          body={t('safety.unchecked.body')}
        />
      )}
    </>
  );
}
