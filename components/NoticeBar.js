import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useActions, useAppState, useI18n } from '../contexts/AppContext.js';
import { MOTION, RADIUS, SIZE, SPACE, TYPE } from '../theme/tokens.js';
import { haptics } from './haptics.js';
import Text from './Text.js';

export default function NoticeBar() {
  const { t } = useI18n();
  const { dismissNotice, undo } = useActions();
  const notice = useAppState((state) => state.notice);

  useEffect(() => {
    if (notice?.error) haptics.error();
    if (notice?.isSuccess) haptics.success();
  }, [notice]);

  if (!notice) return null;
  const undoAction = notice.onUndo && {
    label: t('common.undo'),
    labelStyle: TYPE.label,
    contentStyle: styles.undo,
    onPress: undo,
  };
  return (
    <Snackbar
      key={notice.id}
      visible
      duration={MOTION.notice}
      onDismiss={dismissNotice}
      action={undoAction}
      wrapperStyle={styles.aboveFooter}
      style={styles.bar}
    >
      {notice.error && (
        <Text type="label" tone="page">
          {t(`error.${notice.error}.title`)}
        </Text>
      )}
      <Text type="note" tone="page">
        {t(notice.message ?? `error.${notice.error}.body`)}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  aboveFooter: { bottom: SIZE.button + SPACE.xxl, paddingHorizontal: SPACE.sm },
  bar: { borderRadius: RADIUS.button },
  undo: { minHeight: SIZE.touch },
});
