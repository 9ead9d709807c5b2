import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { MOTION, SPACE } from '../theme/tokens.js';

/** Springs its cards in. `order` is their place among the others on the screen. */
export default function Appear({ order = 0, style, children }) {
  const shown = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * MOTION.rise }],
  }));

  useEffect(() => {
    const spring = withSpring(1, { duration: MOTION.standard, dampingRatio: 0.8 });
    shown.set(withDelay(order * MOTION.stagger, spring));
  }, [shown, order]);

  return <Animated.View style={[styles.stack, style, motion]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
});
