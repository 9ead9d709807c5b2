import { useAppState, useI18n } from '../../contexts/AppContext.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import CardRow from '../CardRow.js';
import Column from '../Column.js';
import Section from '../Section.js';
import Text from '../Text.js';
import MajorAllergens from './MajorAllergens.js';
import { restrictionName } from './restrictionName.js';
import { statusLook } from './statusLook.js';

export default function ComplianceSection({ food, compliance }) {
  const { t } = useI18n();
  const hasAllergies = useAppState((state) => state.profile.allergens.length > 0);
  return (
    <Section title={t('safety.title')}>
      {compliance.length > 0 && (
        <Card holdsRows>
          {compliance.map(({ tag, kind, status, note, item }) => (
            <CardRow key={`${kind} ${tag}`} accessible role="summary">
              <Column grow>
                <Text type="strong">{restrictionName(t, kind, tag)}</Text>
                <Text type="note" tone="secondary">
                  {t(`safety.note.${note}`, { item })}
                </Text>
              </Column>
              <Badge {...statusLook[status]} label={t(`safety.status.${kind}.${status}`)} />
            </CardRow>
          ))}
        </Card>
      )}
      {!hasAllergies && <MajorAllergens food={food} />}
    </Section>
  );
}
