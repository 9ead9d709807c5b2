import { StyleSheet } from 'react-native';
import { PHOTO_SHADE, WHITE } from '../theme/colors.js';
import { RADIUS, SPACE } from '../theme/tokens.js';
import Frosted from './Frosted.js';
import Text from './Text.js';

/** Words over a photo or the camera. */
export default function FrostedLabel({ target, label, style }) {
  return (
    <Frosted target={target} tint="dark" aria-live="polite" style={[styles.chip, style]}>
      <Text type="label" align="center" style={styles.label}>
        {label}
      </Text>
    </Frosted>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.chip },
  label: {
    color: WHITE,
    backgroundColor: PHOTO_SHADE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
