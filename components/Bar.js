import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { TINT, tint } from '../theme/colors.js';
import { RADIUS, SIZE } from '../theme/tokens.js';
import { useFill } from './useFill.js';

export default function Bar({ share, color, height = SIZE.bar }) {
  const fill = useFill(share);
  const length = useAnimatedStyle(() => ({ width: `${fill.get() * 100}%` }));
  return (
    <View aria-hidden style={[styles.rounded, { backgroundColor: tint(color, TINT.track) }]}>
      <Animated.View style={[styles.rounded, { height, backgroundColor: color }, length]} />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: RADIUS.round, overflow: 'hidden' },
});
