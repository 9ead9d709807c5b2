import { useI18n } from '../../contexts/AppContext.js';
import Badge from '../Badge.js';
import { restrictionName } from '../food/restrictionName.js';
import { statusLook } from '../food/statusLook.js';
import { useSafety } from '../food/useSafety.js';
import Row from '../Row.js';

/** A saved meal may conflict with an allergy that was added later, so its row says so too. */
export default function WarningBadges({ meal }) {
  const { t, format } = useI18n();
  const { compliance, cautions } = useSafety(meal);
  const conflicts = compliance.filter(({ status }) => status !== 'ok');
  const subjects = new Set(cautions.map(({ kind, subject }) => restrictionName(t, kind, subject)));
  if (conflicts.length === 0 && subjects.size === 0) return null;

  return (
    <Row wrap gap="xs">
      {conflicts.map(({ kind, tag, status }) => (
        <Badge
          key={`${kind} ${tag}`}
          {...statusLook[status]}
          label={format.details([
            restrictionName(t, kind, tag),
            t(`safety.status.${kind}.${status}`),
          ])}
        />
      ))}
      {[...subjects].map((subject) => (
        <Badge key={subject} {...statusLook.fail} label={subject} />
      ))}
    </Row>
  );
}
