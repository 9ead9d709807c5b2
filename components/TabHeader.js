import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE, TEXT_GROWTH } from '../theme/tokens.js';
import Row from './Row.js';
import Text from './Text.js';

export default function TabHeader({ title, overline, action }) {
  return (
    <Row wrap style={styles.header}>
      <View style={styles.words}>
        {Boolean(overline) && (
          <Text type="note" tone="secondary">
            {overline}
          </Text>
        )}
        <Text type="title" role="heading" maxFontSizeMultiplier={TEXT_GROWTH.bounded}>
          {title}
        </Text>
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  words: { flexShrink: 1, minHeight: SIZE.touch, justifyContent: 'center' },
});
