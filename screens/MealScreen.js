import Header from '../components/Header.js';
import MealPage from '../components/plan/MealPage.js';
import Screen from '../components/Screen.js';
import { useActions, useQuery } from '../contexts/AppContext.js';

export default function MealScreen({ navigation, route }) {
  const { regenerateMeal } = useActions();
  const plan = useQuery('plan', route.params.date);
  const meal = plan?.meals.find(({ id }) => id === route.params.id);

  async function regenerate() {
    const id = await regenerateMeal(plan, meal);
    if (id) navigation.setParams({ id });
  }

  if (!meal) return <Screen header={<Header />} />;
  return <MealPage meal={meal} onRegenerate={regenerate} />;
}
