import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';
import { returnToTab } from '../../navigation/returnToTab.js';
import Button from '../Button.js';
import Card from '../Card.js';
import ConfirmDialog from '../ConfirmDialog.js';
import Section from '../Section.js';
import Text from '../Text.js';

export default function TypedTextSection({ text }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { changeDraft } = useActions();
  const hasOtherDraft = useAppState(({ draft }) => !['', text].includes(draft.trim()));
  const [isAsking, setAsking] = useState(false);

  function edit() {
    changeDraft(text);
    returnToTab(navigation, 'Analyze', { startTyping: true });
  }

  return (
    <Section title={t('result.typed')}>
      <Card>
        <Text selectable numberOfLines={8}>
          {text}
        </Text>
        <Button
          kind="inCard"
          icon="pencil-outline"
          label={t('result.editText')}
          onPress={hasOtherDraft ? () => setAsking(true) : edit}
        />
      </Card>
      {isAsking && (
        <ConfirmDialog
          question="ask.replaceDraft"
          onConfirm={edit}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
