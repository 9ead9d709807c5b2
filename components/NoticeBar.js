import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useActions, useAppState, useI18n } from '../contexts/AppContext.js';
import { MOTION, RADIUS, SIZE, SPACE, TYPE } from '../theme/tokens.js';
import { haptics } from './haptics.js';
import Text from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';
import { useKeyboardHeight } from './useKeyboardHeight.js';

// Clears the tallest footer that is up while a notice shows, which is the Result's.
const FOOTER_HEIGHT = SIZE.button + SIZE.touch + SPACE.sm;

function Notice({ notice: { error, message, isSuccess, onUndo } }) {
  const { t } = useI18n();
  const { dismissNotice, undo } = useActions();
  const bottom = useKeyboardHeight() || FOOTER_HEIGHT;
  const headline = t(error ? `error.${error}.title` : message);
  useAnnouncement(headline);

  useEffect(() => {
    if (error) haptics.error();
    if (isSuccess) haptics.success();
  }, [error, isSuccess]);

  const undoButton = {
    label: t('common.undo'),
    labelStyle: TYPE.label,
    contentStyle: styles.undo,
    onPress: undo,
  };
  return (
    <Snackbar
      visible
      duration={MOTION.notice}
      onDismiss={dismissNotice}
      action={onUndo && undoButton}
      wrapperStyle={[styles.wrapper, { bottom }]}
      style={styles.bar}
    >
      <Text type={error ? 'label' : 'note'} tone="page">
        {headline}
      </Text>
      {error && (
        <Text type="note" tone="page">
          {t(`error.${error}.body`)}
        </Text>
      )}
    </Snackbar>
  );
}

/** Each notice gets a new portal, which puts it above any sheet that is open. */
export default function NoticeBar() {
  const notice = useAppState((state) => state.notice);
  if (!notice) return null;
  return (
    <Portal key={notice.id}>
      <Notice notice={notice} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingHorizontal: SPACE.sm },
  bar: { borderRadius: RADIUS.button },
  undo: { minHeight: SIZE.touch },
});
