import { Pressable, StyleSheet } from 'react-native';
import {
  createAnimatedComponent,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DISABLED_OPACITY, MOTION, SIZE } from '../theme/tokens.js';
import { haptics } from './haptics.js';

const ShrinkingPressable = createAnimatedComponent(Pressable);

/** What every control is made of: large enough for a thumb, and shrinking while it is pressed. */
export default function Touchable({
  role = 'button',
  label,
  checked,
  disabled,
  onPress,
  style,
  ...props
}) {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const scaleTo = (value) => scale.set(withTiming(value, { duration: MOTION.press }));

  function press() {
    if (role === 'button') haptics.press();
    else haptics.select();
    onPress();
  }

  return (
    <ShrinkingPressable
      {...props}
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={press}
      onPressIn={() => scaleTo(MOTION.pressScale)}
      onPressOut={() => scaleTo(1)}
      style={[styles.target, style, disabled && styles.disabled, pressStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
