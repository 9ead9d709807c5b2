import { keptItems } from '@bilberry/domain/analysis.js';
import { footprintGrade } from '@bilberry/domain/sustainability.js';
import { StyleSheet } from 'react-native';
import { useI18n } from '../../contexts/AppContext.js';
import { SPACE } from '../../theme/tokens.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import CardRow from '../CardRow.js';
import Column from '../Column.js';
import Row from '../Row.js';
import Section from '../Section.js';
import Text from '../Text.js';

const GRADE_TONE = { A: 'good', B: 'good', C: 'check', D: 'caution', E: 'caution' };

export default function SustainabilitySection({ analysis }) {
  const { t, format } = useI18n();
  const items = keptItems(analysis);
  const overall = analysis.sustainability;
  if (items.length === 0) return null;

  return (
    <Section title={t('sustainability.title')}>
      <Card holdsRows>
        <Row gap="md" accessible style={styles.overall}>
          <Text type="title" tone={GRADE_TONE[overall]}>
            {overall}
          </Text>
          <Column grow>
            <Text type="strong">{t(`sustainability.${overall}`)}</Text>
            <Text type="note" tone="secondary">
              {t('sustainability.method')}
            </Text>
          </Column>
        </Row>
        {items.map((item, index) => {
          const grade = footprintGrade(item.co2ePerKg);
          return (
            <CardRow key={index} accessible>
              <Column grow>
                <Text type="note">{format.capitalized(item.name)}</Text>
              </Column>
              <Badge icon="leaf" tone={GRADE_TONE[grade]} label={grade} />
            </CardRow>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  overall: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
