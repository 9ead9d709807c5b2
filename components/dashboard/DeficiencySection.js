import { deficiencyRisks } from '@bilberry/domain/deficiencyRisks.js';
import { useState } from 'react';
import { useAppState, useI18n, useQuery, useTheme } from '../../contexts/AppContext.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Column from '../Column.js';
import { statusLook } from '../food/statusLook.js';
import Icon from '../Icon.js';
import InfoRow from '../InfoRow.js';
import LabelledBar from '../LabelledBar.js';
import Row from '../Row.js';
import Section from '../Section.js';
import Text from '../Text.js';

const SHOWN_AT_FIRST = 5;
const LEVEL_LOOK = { risk: statusLook.warn, highRisk: statusLook.fail };

function Risks({ risks }) {
  const { t, format } = useI18n();
  const { fills } = useTheme();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);

  if (risks === null)
    return (
      <InfoRow
        icon="chart-timeline-variant"
        title={t('gaps.tooFewDays.title')}
        body={t('gaps.tooFewDays.body')}
      />
    );
  if (risks.length === 0)
    return <InfoRow icon="check-bold" title={t('gaps.none')} body={t('gaps.method')} />;
  return (
    <>
      {risks.slice(0, limit).map(({ key, share, level }) => (
        <Row key={key} gap="md">
          <Icon name={LEVEL_LOOK[level].icon} tone={LEVEL_LOOK[level].tone} />
          <Column grow>
            <LabelledBar
              label={t(`nutrient.${key}`)}
              figure={format.details([t(`gaps.${level}`), format.percent(share)])}
              share={share}
              color={fills[LEVEL_LOOK[level].tone]}
            />
          </Column>
        </Row>
      ))}
      {risks.length > limit && (
        <Button kind="inCard" label={t('gaps.showAll')} onPress={() => setLimit(Infinity)} />
      )}
      <Text type="note" tone="secondary">
        {t('gaps.method')}
      </Text>
    </>
  );
}

export default function DeficiencySection({ today, targets }) {
  const { t } = useI18n();
  const profile = useAppState((state) => state.profile);
  const entries = useQuery('recentEntries', today);
  if (!entries) return null;
  return (
    <Section title={t('gaps.title')}>
      <Card>
        <Risks risks={deficiencyRisks(entries, targets, profile)} />
      </Card>
    </Section>
  );
}
