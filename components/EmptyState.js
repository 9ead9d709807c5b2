import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../theme/tokens.js';
import Column from './Column.js';
import Icon from './Icon.js';
import Text from './Text.js';

export default function EmptyState({ icon, title, body, children }) {
  return (
    <Column gap="sm" style={styles.whole}>
      <Column gap="sm" style={styles.words}>
        <Icon name={icon} tone="secondary" size={SIZE.largeIcon} />
        <Text type="section" role="heading" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {body}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  whole: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
  words: { alignItems: 'center', marginBottom: SPACE.md },
});
