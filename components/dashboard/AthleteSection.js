import { athleteTips } from '@bilberry/domain/athleteTips.js';
import { useAppState, useI18n } from '../../contexts/AppContext.js';
import Card from '../Card.js';
import InfoRow from '../InfoRow.js';
import Section from '../Section.js';

const TIP_ICONS = {
  carbsBefore: 'timer-outline',
  carbsAfter: 'corn',
  proteinAfter: 'arm-flex',
  rehydrate: 'cup-water',
  sleep: 'sleep',
};

export default function AthleteSection() {
  const { t } = useI18n();
  const profile = useAppState((state) => state.profile);
  if (!profile.athlete) return null;
  return (
    <Section title={t('tips.title')} order={4}>
      <Card>
        {athleteTips(profile).map((tip) => (
          <InfoRow
            key={tip}
            icon={TIP_ICONS[tip]}
            title={t(`tips.${tip}.title`)}
            body={t(`tips.${tip}.body`)}
          />
        ))}
      </Card>
    </Section>
  );
}
