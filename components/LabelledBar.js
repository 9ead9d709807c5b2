import { StyleSheet } from 'react-native';
import Bar from './Bar.js';
import Column from './Column.js';
import Row from './Row.js';
import Text from './Text.js';

/** A name and a figure above a bar. With a null `share` there is no target, and so no bar. */
export default function LabelledBar({ label, figure, share, color, height }) {
  return (
    <Column gap="xs" accessible aria-label={label} accessibilityValue={{ text: figure }}>
      <Row wrap lineGap="none" style={styles.words}>
        <Text type="label">{label}</Text>
        <Text type="note" tone="secondary">
          {figure}
        </Text>
      </Row>
      {share !== null && <Bar share={share} color={color} height={height} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { justifyContent: 'space-between' },
});
