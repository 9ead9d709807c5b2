import { BlurView } from 'expo-blur';
import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/AppContext.js';
import { BLUR } from '../theme/tokens.js';

/** Frosted glass. `target` is the ref of the BlurTargetView behind it, which Android needs. */
export default function Frosted({ target, intensity = BLUR.chip, tint, style, ...props }) {
  const { scheme } = useTheme();
  return (
    <BlurView
      blurMethod="dimezisBlurViewSdk31Plus"
      blurTarget={target}
      intensity={intensity}
      tint={tint ?? scheme}
      style={[styles.clipped, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
});
