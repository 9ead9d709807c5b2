import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useI18n, useTheme } from '../../contexts/AppContext.js';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';

/** A swipe towards the start of the line deletes. The button behind serves screen readers too. */
export default function SwipeToDelete({ onDelete, onSwipingChange, children }) {
  const { t, isRightToLeft } = useI18n();
  const { colors } = useTheme();

  const drawButton = () => (
    <Touchable
      label={t('common.delete')}
      onPress={onDelete}
      style={[styles.button, { backgroundColor: colors.caution }]}
    >
      <Icon name="trash-can-outline" tone="page" />
    </Touchable>
  );

  return (
    <Swipeable
      renderLeftActions={isRightToLeft ? drawButton : undefined}
      renderRightActions={isRightToLeft ? undefined : drawButton}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableWillOpen={onDelete}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    width: SIZE.wideField,
    margin: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
