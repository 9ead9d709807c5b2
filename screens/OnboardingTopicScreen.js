import { View } from 'react-native';
import Bar from '../components/Bar.js';
import Header from '../components/Header.js';
import TopicPage from '../components/profile/TopicPage.js';
import { topics } from '../components/profile/topics.js';
import { useActions, useI18n, useTheme } from '../contexts/AppContext.js';

const ORDER = Object.keys(topics);

export default function OnboardingTopicScreen({ navigation, route }) {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const { finishOnboarding } = useActions();
  const { topic } = route.params;
  const step = ORDER.indexOf(topic) + 1;
  const next = ORDER[step];

  const header = (
    <Header>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', {
          step: format.number(step),
          steps: format.number(ORDER.length),
        })}
      >
        <Bar share={step / ORDER.length} color={colors.accent} />
      </View>
    </Header>
  );

  if (!next)
    return (
      <TopicPage
        topic={topic}
        header={header}
        doneLabel={t('onboarding.startNow')}
        onDone={finishOnboarding}
      />
    );
  return (
    <TopicPage
      topic={topic}
      header={header}
      doneLabel={t('onboarding.next')}
      skipLabel={t('onboarding.skip')}
      onDone={() => navigation.navigate('OnboardingTopic', { topic: next })}
    />
  );
}
