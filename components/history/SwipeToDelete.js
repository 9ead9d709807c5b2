import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useI18n, useTheme } from '../../contexts/AppContext.js';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens.js';
import Icon from '../Icon.js';

/** A swipe towards the start of the line deletes. */
export default function SwipeToDelete({ onDelete, onSwipingChange, children }) {
  const { isRightToLeft } = useI18n();
  const { colors } = useTheme();

  const drawBin = () => (
    <View style={[styles.bin, { backgroundColor: colors.caution }]}>
      <Icon name="trash-can-outline" tone="page" />
    </View>
  );

  return (
    <Swipeable
      renderLeftActions={isRightToLeft ? drawBin : undefined}
      renderRightActions={isRightToLeft ? undefined : drawBin}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableWillOpen={onDelete}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  bin: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.wideField,
    margin: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
