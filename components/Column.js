import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens.js';

/** Stacks its children. `gap` names a space; with `grow` it takes the room that is left. */
export default function Column({ gap, grow = false, style, ...props }) {
  return <View style={[grow && styles.grow, { gap: SPACE[gap] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
