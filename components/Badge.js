import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/AppContext.js';
import { TINT, tint } from '../theme/colors.js';
import { RADIUS, SIZE, SPACE } from '../theme/tokens.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Text from './Text.js';

export default function Badge({ label, icon, tone = 'accent' }) {
  const { fills } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { borderColor: tint(fills[tone], TINT.outline) }]}>
      {icon && <Icon name={icon} tone={tone} size={SIZE.smallIcon} />}
      <Text type="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  badge: {
    maxWidth: '100%',
    minHeight: SIZE.icon,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.badge,
    borderWidth: SIZE.border,
  },
});
