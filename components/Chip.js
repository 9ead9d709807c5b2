import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/AppContext.js';
import { RADIUS, SIZE, SPACE } from '../theme/tokens.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A small button, or a checkbox when it is given `checked`. */
export default function Chip({
  label,
  spokenLabel = label,
  icon,
  checked,
  fill = 'card',
  onPress,
}) {
  const { colors } = useTheme();
  const look = checked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors[fill], borderColor: colors.border };
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      label={spokenLabel}
      checked={checked}
      onPress={onPress}
      style={[styles.chip, look]}
    >
      {icon && <Icon name={icon} tone={checked ? 'page' : 'accent'} size={SIZE.smallIcon} />}
      <Text type="note" tone={checked ? 'page' : 'text'} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.chip,
    borderWidth: SIZE.border,
  },
  label: { flexShrink: 1 },
});
