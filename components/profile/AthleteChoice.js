import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';
import OptionCard from '../OptionCard.js';

export default function AthleteChoice() {
  const { t } = useI18n();
  const { changeProfile } = useActions();
  const isAthlete = useAppState((state) => state.profile.athlete);
  return (
    <>
      <OptionCard
        label={t('topic.athlete.no')}
        hint={t('topic.athlete.noHint')}
        isChosen={!isAthlete}
        onPress={() => changeProfile({ athlete: false })}
      />
      <OptionCard
        label={t('topic.athlete.yes')}
        hint={t('topic.athlete.yesHint')}
        isChosen={isAthlete}
        onPress={() => changeProfile({ athlete: true })}
      />
    </>
  );
}
