import { keptItems } from '@bilberry/domain/analysis.js';
import { useI18n } from '../../contexts/AppContext.js';
import Card from '../Card.js';
import CardRow from '../CardRow.js';
import Column from '../Column.js';
import LockedRow from '../food/LockedRow.js';
import SentenceRows from '../food/SentenceRows.js';
import Icon from '../Icon.js';
import Section from '../Section.js';
import Text from '../Text.js';
import { useHasPremium } from '../useHasPremium.js';

export default function BenefitsSection({ analysis, onUnlock }) {
  const { t, format } = useI18n();
  const hasPremium = useHasPremium();
  const items = keptItems(analysis);
  const compounds = [...new Set(items.flatMap((item) => item.bioactives))];
  const namesWith = (compound) =>
    items.filter((item) => item.bioactives.includes(compound)).map((item) => item.name);

  if (analysis.benefits.length === 0 && compounds.length === 0) return null;
  if (!hasPremium) {
    return (
      <Section title={t('result.benefits')}>
        <Card holdsRows>
          <LockedRow label={t('result.lockedBenefits')} onUnlock={onUnlock} />
        </Card>
      </Section>
    );
  }
  return (
    <Section title={t('result.benefits')}>
      <Card holdsRows>
        <SentenceRows icon="heart-outline" tone="good" sentences={analysis.benefits} />
        {compounds.map((compound) => (
          <CardRow key={compound}>
            <Icon name="molecule" tone="accent" />
            <Column grow>
              <Text type="strong">{t(`bioactive.${compound}`)}</Text>
              <Text type="note" tone="secondary">
                {format.list(namesWith(compound))}
              </Text>
            </Column>
          </CardRow>
        ))}
      </Card>
    </Section>
  );
}
