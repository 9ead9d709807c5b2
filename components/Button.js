import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../contexts/AppContext.js';
import { RADIUS, SIZE, SPACE } from '../theme/tokens.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const KINDS = {
  primary: { fill: 'text', edge: 'text', ink: 'page' },
  secondary: { fill: 'card', edge: 'border', ink: 'text' },
  inCard: { fill: 'row', edge: 'border', ink: 'text' },
  danger: { fill: 'card', edge: 'border', ink: 'caution' },
};

export default function Button({
  label,
  icon,
  kind = 'primary',
  isBusy = false,
  disabled,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { fill, edge, ink } = KINDS[kind];
  return (
    <Touchable
      label={label}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[edge] }, style]}
    >
      {isBusy && <ActivityIndicator size={SIZE.icon} color={colors[ink]} />}
      {icon && <Icon name={icon} tone={ink} />}
      <Text type="strong" tone={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
    borderWidth: SIZE.border,
  },
  label: { flexShrink: 1 },
});
