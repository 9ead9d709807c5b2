import { restrictionName } from '../components/food/restrictionName.js';
import ListRow from '../components/ListRow.js';
import { topics } from '../components/profile/topics.js';
import Screen from '../components/Screen.js';
import Section from '../components/Section.js';
import DeleteDataRow from '../components/settings/DeleteDataRow.js';
import HealthSyncRow from '../components/settings/HealthSyncRow.js';
import LanguageRow from '../components/settings/LanguageRow.js';
import SubscriptionRow from '../components/settings/SubscriptionRow.js';
import ThemeRow from '../components/settings/ThemeRow.js';
import TabHeader from '../components/TabHeader.js';
import { useAppState, useI18n } from '../contexts/AppContext.js';

export default function SettingsScreen({ navigation }) {
  const { t, format } = useI18n();
  const profile = useAppState((state) => state.profile);
  const targets = useAppState((state) => state.targets);

  function answerTo(topic) {
    if (topic === 'athlete') return profile.athlete ? t('common.on') : t('common.off');
    const names = profile[topic].map((entry) => restrictionName(t, topics[topic].kind, entry));
    return names.length > 0 ? format.list(names) : t('common.none');
  }

  return (
    <Screen header={<TabHeader title={t('settings.title')} />}>
      <SubscriptionRow />
      <Section title={t('settings.profile')} order={0}>
        <ListRow
          icon="account-outline"
          label={t('settings.basics')}
          value={t(`goal.${profile.goal}`)}
          onPress={() => navigation.navigate('Basics')}
        />
        <ListRow
          icon="target"
          label={t('targets.title')}
          value={format.nutrient('kcal', targets.kcal)}
          onPress={() => navigation.navigate('Targets')}
        />
        {Object.entries(topics).map(([topic, { icon }]) => (
          <ListRow
            key={topic}
            icon={icon}
            label={t(`topic.${topic}.name`)}
            value={answerTo(topic)}
            onPress={() => navigation.navigate('Topic', { topic })}
          />
        ))}
      </Section>
      <Section title={t('settings.app')} order={1}>
        <LanguageRow />
        <ThemeRow />
        <HealthSyncRow />
      </Section>
      <Section title={t('settings.data')} order={2}>
        <ListRow
          icon="qrcode"
          label={t('shares.title')}
          onPress={() => navigation.navigate('Shares')}
        />
        <ListRow
          icon="shield-lock-outline"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <DeleteDataRow />
      </Section>
    </Screen>
  );
}
