import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../contexts/AppContext.js';
import { RADIUS, SIZE, SPACE } from '../theme/tokens.js';
import Appear from './Appear.js';

export default function DialogCard({ children }) {
  const { colors } = useTheme();
  return (
    <Appear style={[styles.card, { backgroundColor: colors.page, borderColor: colors.border }]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Appear>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, margin: SPACE.xxl, borderRadius: RADIUS.dialog, borderWidth: SIZE.border },
  content: { gap: SPACE.md, padding: SPACE.xl },
});
