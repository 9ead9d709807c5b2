import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION } from '../theme/tokens.js';

/** A shared value that eases to `share`, and stops at full. */
export function useFill(share) {
  const fill = useSharedValue(0);
  useEffect(() => {
    fill.set(withTiming(Math.min(share, 1), { duration: MOTION.fill }));
  }, [fill, share]);
  return fill;
}
