import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens.js';

/** Lays its children side by side. `gap` names the space between them, and `lineGap` between lines. */
export default function Row({
  gap = 'sm',
  lineGap = gap,
  align = 'center',
  wrap = false,
  style,
  ...props
}) {
  return (
    <View
      style={[
        styles.row,
        wrap && styles.wrap,
        { columnGap: SPACE[gap], rowGap: SPACE[lineGap], alignItems: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
