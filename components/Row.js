import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens.js';

/** Lays its children side by side. `gap` names a space. */
export default function Row({ gap = 'sm', align = 'center', wrap = false, style, ...props }) {
  return (
    <View
      style={[styles.row, wrap && styles.wrap, { gap: SPACE[gap], alignItems: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
