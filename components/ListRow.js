import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../theme/tokens.js';
import Card from './Card.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Text from './Text.js';

/** A grey row with an icon, a label and its current value. `children` replace the chevron. */
export default function ListRow({ icon, label, value, tone, onPress, children }) {
  return (
    <Card onPress={onPress} style={styles.row}>
      <Icon name={icon} tone={tone} />
      <Row wrap lineGap="none" style={styles.words}>
        <Text type="strong" tone={tone} style={styles.wraps}>
          {label}
        </Text>
        {Boolean(value) && (
          <Text tone="secondary" numberOfLines={2} style={styles.wraps}>
            {value}
          </Text>
        )}
      </Row>
      {children ?? (onPress && <Icon name="chevron-right" tone="secondary" />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.button,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1, justifyContent: 'space-between' },
  wraps: { flexShrink: 1 },
});
