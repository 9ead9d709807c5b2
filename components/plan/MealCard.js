import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';
import Appear from '../Appear.js';
import Card from '../Card.js';
import Chip from '../Chip.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import Touchable from '../Touchable.js';
import { usePaywall } from '../usePaywall.js';
import MealSummary from './MealSummary.js';
import WarningBadges from './WarningBadges.js';

export default function MealCard({ plan, meal, order }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { toggleConsumed, regenerateMeal, removeMeal } = useActions();
  const { withQuota } = usePaywall();
  const isOffline = useAppState((state) => state.isOffline);
  const { id, date, title, consumed } = meal;

  return (
    <Appear order={order}>
      <Card>
        <Touchable onPress={() => navigation.navigate('Meal', { id, date })}>
          <MealSummary meal={meal}>
            <Icon name="chevron-right" tone="secondary" />
          </MealSummary>
        </Touchable>
        <WarningBadges meal={meal} />
        <Row>
          <Row style={styles.consume}>
            <Chip
              icon={consumed ? 'check-circle' : 'circle-outline'}
              fill="row"
              label={t('meal.eaten')}
              spokenLabel={t('meal.eatenNamed', { title })}
              checked={consumed}
              onPress={() => toggleConsumed(meal)}
            />
          </Row>
          <IconButton
            icon="refresh"
            fill="row"
            label={t('meal.regenerateNamed', { title })}
            disabled={isOffline || consumed}
            onPress={() => withQuota('plansUsed', () => regenerateMeal(plan, meal))}
          />
          <IconButton
            icon="trash-can-outline"
            fill="row"
            label={t('meal.removeNamed', { title })}
            onPress={() => removeMeal(meal)}
          />
        </Row>
      </Card>
    </Appear>
  );
}

const styles = StyleSheet.create({
  consume: { flex: 1 },
});
