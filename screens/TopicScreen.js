import Header from '../components/Header.js';
import TopicPage from '../components/profile/TopicPage.js';
import { useI18n } from '../contexts/AppContext.js';

export default function TopicScreen({ navigation, route }) {
  const { t } = useI18n();
  const { topic } = route.params;
  return (
    <TopicPage
      topic={topic}
      header={<Header title={t(`topic.${topic}.name`)} />}
      doneLabel={t('common.done')}
      onDone={navigation.goBack}
    />
  );
}
