import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/AppContext.js';
import { RADIUS, SIZE, SPACE } from '../theme/tokens.js';
import Touchable from './Touchable.js';

/** With `holdsRows` it hugs the CardRows in it. With `onPress` the whole card is a control. */
export default function Card({ holdsRows = false, style, ...props }) {
  const { colors } = useTheme();
  const Surface = props.onPress ? Touchable : View;
  const look = { backgroundColor: colors.card, borderColor: colors.border };
  return <Surface style={[styles.card, holdsRows && styles.rows, look, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: SPACE.md, borderRadius: RADIUS.card, borderWidth: SIZE.border },
  rows: { padding: SPACE.sm, gap: SPACE.xs },
});
