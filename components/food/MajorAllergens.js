import { ALLERGENS } from '@bilberry/domain/foodTags.js';
import { checkSafety } from '@bilberry/domain/safety/checkSafety.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useI18n } from '../../contexts/AppContext.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Text from '../Text.js';

/** For a user with no allergies set: what the food holds anyway, and the way to set some. */
export default function MajorAllergens({ food }) {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const { compliance } = useMemo(() => checkSafety(food, { allergens: ALLERGENS }), [food]);

  function sentenceFor(status) {
    const found = compliance.filter(
      (verdict) => verdict.status === status && verdict.note !== 'unread',
    );
    const names = format.list(found.map(({ tag }) => t(`allergenInSentence.${tag}`)));
    return found.length > 0 && t(`safety.major.${status}`, { names });
  }

  const isPartlyUnread = compliance.some(({ note }) => note === 'unread');
  const findings = [
    sentenceFor('fail'),
    sentenceFor('warn'),
    isPartlyUnread && t('safety.note.unread'),
  ].filter(Boolean);
  const sentences = findings.length > 0 ? findings : [t('safety.major.ok')];
  return (
    <Card>
      <Column gap="xs">
        {sentences.map((sentence) => (
          <Text key={sentence}>{sentence}</Text>
        ))}
      </Column>
      <Button
        kind="inCard"
        icon="shield-plus-outline"
        label={t('safety.setAllergies')}
        onPress={() => navigation.navigate('Topic', { topic: 'allergens' })}
      />
    </Card>
  );
}
