import { keptItems } from '@bilberry/domain/analysis.js';
import { titleOf, withOnlyItems } from '@bilberry/domain/corrections.js';
import { atPortion } from '@bilberry/domain/portions.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActions, useI18n } from '../../contexts/AppContext.js';
import { returnToTab } from '../../navigation/returnToTab.js';
import Appear from '../Appear.js';
import FoodFootnote from '../food/FoodFootnote.js';
import FoodPhoto from '../food/FoodPhoto.js';
import NutrientCards from '../food/NutrientCards.js';
import PortionPicker from '../food/PortionPicker.js';
import SafetyAlerts from '../food/SafetyAlerts.js';
import { useSafety } from '../food/useSafety.js';
import Screen from '../Screen.js';
import Section from '../Section.js';
import { useOnce } from '../useOnce.js';
import ItemList from './ItemList.js';
import LogBar from './LogBar.js';
import ResultDetails from './ResultDetails.js';
import ResultHeader from './ResultHeader.js';
import ServingsRow from './ServingsRow.js';
import UnreadCallout from './UnreadCallout.js';

export default function ResultPage({ analysis }) {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const { logResult } = useActions();
  const safety = useSafety(analysis);
  const [portion, setPortion] = useState(100);
  const [ticked, setTicked] = useState([]);

  // Nobody eats a whole fridge, so there the figures and the log follow the ticked items.
  const isFridge = analysis.mode === 'fridge';
  const eaten = isFridge ? withOnlyItems(analysis, ticked) : analysis;
  const eatenNames = keptItems(eaten).map((item) => item.name);
  const nutrients = atPortion(eaten.nutrients, portion);

  function toggleTick(index) {
    setTicked(
      ticked.includes(index) ? ticked.filter((other) => other !== index) : [...ticked, index],
    );
  }

  const log = useOnce(async ({ date, slot }) => {
    const title = isFridge ? format.capitalized(format.list(eatenNames)) : titleOf(analysis);
    const isLogged = await logResult({
      sourceId: analysis.id,
      title,
      nutrients: eaten.nutrients,
      portion,
      date,
      slot,
    });
    if (isLogged) returnToTab(navigation, 'Dashboard');
    return isLogged;
  });

  return (
    <Screen
      header={<ResultHeader analysis={analysis} />}
      footer={<LogBar kcal={nutrients.kcal} disabled={eatenNames.length === 0} onLog={log} />}
    >
      <SafetyAlerts safety={safety} />
      <UnreadCallout analysis={analysis} />
      {analysis.photo && (
        <FoodPhoto
          photo={analysis.photo}
          description={titleOf(analysis)}
          label={t(`mode.${analysis.mode}`)}
        />
      )}
      {isFridge && (
        <Section title={t('result.tickEaten')} order={0}>
          <ItemList analysis={analysis} ticked={ticked} onTick={toggleTick} />
        </Section>
      )}
      <NutrientCards nutrients={nutrients} isPerServing={analysis.servings !== 1} />
      <Appear order={1}>
        <PortionPicker portion={portion} onChange={setPortion} />
      </Appear>
      {!isFridge && (
        <Appear order={2}>
          <ItemList analysis={analysis} />
          <ServingsRow analysis={analysis} />
        </Appear>
      )}
      <FoodFootnote model={analysis.model} />
      <ResultDetails analysis={analysis} nutrients={nutrients} compliance={safety.compliance} />
    </Screen>
  );
}
