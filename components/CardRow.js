import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/AppContext.js';
import { RADIUS, SIZE, SPACE } from '../theme/tokens.js';
import Touchable from './Touchable.js';

/** A row inside a Card. With `onPress` it is a control. */
export default function CardRow(props) {
  const { colors } = useTheme();
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.row, { backgroundColor: colors.row }]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.chip,
  },
});
