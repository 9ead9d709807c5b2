import { useI18n } from '../../contexts/AppContext.js';
import { countryName } from '../../i18n/countries.js';
import Card from '../Card.js';
import Column from '../Column.js';
import FoodFootnote from '../food/FoodFootnote.js';
import NutrientCards from '../food/NutrientCards.js';
import SafetyAlerts from '../food/SafetyAlerts.js';
import { useSafety } from '../food/useSafety.js';
import MealSummary from '../plan/MealSummary.js';
import ItemRow from '../result/ItemRow.js';
import UnreadCallout from '../result/UnreadCallout.js';
import Text from '../Text.js';

function OwnSafetyCheck({ food }) {
  return <SafetyAlerts safety={useSafety(food)} />;
}

function Heading({ title, detail }) {
  return (
    <Column>
      <Text type="section" role="heading" align="center">
        {title}
      </Text>
      {detail && (
        <Text tone="secondary" align="center">
          {detail}
        </Text>
      )}
    </Column>
  );
}

function AnalysisPreview({ data, isReceived }) {
  const { t, format } = useI18n();
  return (
    <>
      <Heading
        title={data.title}
        detail={
          data.servings !== 1 && t('result.oneServingOf', { number: format.number(data.servings) })
        }
      />
      {isReceived && <OwnSafetyCheck food={data} />}
      <UnreadCallout analysis={data} />
      <NutrientCards nutrients={data.nutrients} />
      <Card holdsRows>
        {data.items.map((item, index) => (
          <ItemRow key={index} item={item} />
        ))}
      </Card>
    </>
  );
}

function PlanPreview({ data, isReceived }) {
  const { format, language } = useI18n();
  return (
    <>
      <Heading
        title={format.longDay(data.date)}
        detail={data.country && countryName(data.country, language)}
      />
      {data.meals.map((meal, index) => (
        <Card key={index}>
          <MealSummary meal={meal} />
          {isReceived && <OwnSafetyCheck food={meal} />}
          <Text type="note" tone="secondary">
            {format.list(meal.ingredients.map((ingredient) => ingredient.name))}
          </Text>
        </Card>
      ))}
    </>
  );
}

/** What a share holds. One that `isReceived` is also judged against this user's own profile. */
export default function SharePreview({ share: { kind, data }, isReceived = false }) {
  const Preview = kind === 'plan' ? PlanPreview : AnalysisPreview;
  return (
    <>
      <Preview data={data} isReceived={isReceived} />
      <FoodFootnote />
    </>
  );
}
