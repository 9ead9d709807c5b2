import { useNavigation } from '@react-navigation/native';
import { useI18n, useQuery } from '../../contexts/AppContext.js';
import Chip from '../Chip.js';
import Row from '../Row.js';
import Section from '../Section.js';

export default function RecentResults() {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const results = useQuery('recentResults');
  if (!results?.length) return null;

  return (
    <Section title={t('analyze.recent')} order={1}>
      <Row wrap>
        {results.map(({ id, title, kcal }) => (
          <Chip
            key={id}
            label={format.details([title, format.nutrient('kcal', kcal)])}
            onPress={() => navigation.navigate('Result', { id })}
          />
        ))}
      </Row>
    </Section>
  );
}
