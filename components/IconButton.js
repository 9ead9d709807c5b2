import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/AppContext.js';
import { RADIUS } from '../theme/tokens.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function IconButton({ icon, fill = 'card', tone, style, ...control }) {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.button, { backgroundColor: colors[fill] }, style]} {...control}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.round },
});
