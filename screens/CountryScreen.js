import { foldText } from '@bilberry/domain/foldText.js';
import { useMemo, useState } from 'react';
import Header from '../components/Header.js';
import OptionCard from '../components/OptionCard.js';
import Screen from '../components/Screen.js';
import SearchableList from '../components/SearchableList.js';
import { useI18n } from '../contexts/AppContext.js';
import { listCountries } from '../i18n/countries.js';
import { returnToTab } from '../navigation/returnToTab.js';

export default function CountryScreen({ navigation, route }) {
  const { t, language } = useI18n();
  const countries = useMemo(() => listCountries(language), [language]);
  const [search, setSearch] = useState('');
  const { date, country } = route.params;

  const sought = foldText(search);
  const none = { code: null, name: t('common.off'), hint: t('plan.travelOff') };
  const shown = sought
    ? countries.filter(({ searchText }) => searchText.includes(sought))
    : [none, ...countries];

  const drawRow = ({ code, name, hint }) => (
    <OptionCard
      label={name}
      hint={hint}
      isChosen={code === country}
      onPress={() => returnToTab(navigation, 'Plan', { date, country: code })}
    />
  );

  return (
    <Screen scrolls={false} header={<Header title={t('plan.travel')} />}>
      <SearchableList
        label={t('plan.searchCountries')}
        search={search}
        onSearch={setSearch}
        items={shown}
        drawItem={drawRow}
      />
    </Screen>
  );
}
