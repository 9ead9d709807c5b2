import { MAX_OWN_WORDS_LENGTH, splitOwnWords } from '@bilberry/domain/restrictions.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';
import Button from '../Button.js';
import Field from '../Field.js';
import IconButton from '../IconButton.js';
import Intro from '../Intro.js';
import Screen from '../Screen.js';
import AthleteChoice from './AthleteChoice.js';
import TopicChips from './TopicChips.js';
import { topics } from './topics.js';

/** One optional page of the profile. Words left in the field count as added, however it is left. */
export default function TopicPage({ topic, header, doneLabel, skipLabel = doneLabel, onDone }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { addToProfile } = useActions();
  const isUnanswered = useAppState(
    ({ profile }) => topic !== 'athlete' && profile[topic].length === 0,
  );
  const [typed, setTyped] = useState('');
  const { icon, takesOwnWords } = topics[topic];
  const entries = splitOwnWords(typed);

  async function addTyped() {
    const isSaved = entries.length === 0 || (await addToProfile(topic, entries));
    if (isSaved) setTyped('');
    return isSaved;
  }

  async function finish() {
    if (await addTyped()) onDone();
  }

  useEffect(() => navigation.addListener('beforeRemove', addTyped));

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={isUnanswered && entries.length === 0 ? skipLabel : doneLabel}
          onPress={finish}
        />
      }
    >
      <Intro icon={icon} title={t(`topic.${topic}.question`)} body={t(`topic.${topic}.reason`)} />
      {takesOwnWords && (
        <Field
          label={t(`topic.${topic}.own`)}
          placeholder={t(`topic.${topic}.own`)}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={addTyped}
          maxLength={MAX_OWN_WORDS_LENGTH}
          returnKeyType="done"
          trailing={
            <IconButton
              icon="plus"
              fill="row"
              label={t('common.add')}
              disabled={entries.length === 0}
              onPress={addTyped}
            />
          }
        />
      )}
      {topic === 'athlete' ? <AthleteChoice /> : <TopicChips topic={topic} />}
    </Screen>
  );
}
