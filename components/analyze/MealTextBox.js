import { MAX_TEXT_LENGTH } from '@bilberry/domain/limits.js';
import { StyleSheet } from 'react-native';
import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';
import { SIZE, SPACE } from '../../theme/tokens.js';
import Button from '../Button.js';
import ConsentLine from '../ConsentLine.js';
import Field from '../Field.js';
import IconButton from '../IconButton.js';
import { useAnalyze } from './useAnalyze.js';

export default function MealTextBox({ ref }) {
  const { t, format } = useI18n();
  const { changeDraft, clearDraft, analyzeDraft } = useActions();
  const analyze = useAnalyze();
  const draft = useAppState((state) => state.draft);
  const isOffline = useAppState((state) => state.isOffline);

  // A long paste is refused rather than cut, because its last line may be the allergen.
  const { length } = draft.trim();
  const isTooLong = length > MAX_TEXT_LENGTH;
  return (
    <>
      <Field
        ref={ref}
        label={t('analyze.prompt')}
        placeholder={t('analyze.example')}
        value={draft}
        onChangeText={changeDraft}
        error={
          isTooLong &&
          t('analyze.tooLong', {
            length: format.number(length),
            limit: format.number(MAX_TEXT_LENGTH),
          })
        }
        trailing={
          draft !== '' && (
            <IconButton
              icon="close-circle"
              tone="secondary"
              label={t('common.clear')}
              onPress={clearDraft}
              style={styles.clear}
            />
          )
        }
        multiline
        inputStyle={styles.box}
      />
      <Button
        icon="creation"
        label={t('analyze.submit')}
        disabled={isOffline || length === 0 || isTooLong}
        onPress={() => analyze(analyzeDraft)}
      />
      <ConsentLine counter="analysesUsed" message="analyze.consent" />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZE.textBox,
    maxHeight: SIZE.photo,
    paddingVertical: SPACE.sm,
    verticalAlign: 'top',
  },
  clear: { alignSelf: 'flex-start', marginHorizontal: -SPACE.sm },
});
