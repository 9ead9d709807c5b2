import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useI18n, useQuery } from '../../contexts/AppContext.js';
import { SIZE, SPACE } from '../../theme/tokens.js';
import Card from '../Card.js';
import Section from '../Section.js';
import Text from '../Text.js';

export default function RecentResults() {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const results = useQuery('recentResults');
  if (!results?.length) return null;

  return (
    <Section title={t('analyze.recent')} order={1}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.edgeToEdge}
        contentContainerStyle={styles.shelf}
      >
        {results.map(({ id, title, kcal }) => (
          <Card
            key={id}
            onPress={() => navigation.navigate('Result', { id })}
            style={styles.result}
          >
            <Text type="label" numberOfLines={2}>
              {title}
            </Text>
            <Text type="note" tone="secondary">
              {format.nutrient('kcal', kcal)}
            </Text>
          </Card>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACE.gutter },
  shelf: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
  result: { width: SIZE.shelfCard, gap: SPACE.xs, justifyContent: 'space-between' },
});
