import { useState } from 'react';
import Button from '../components/Button.js';
import EmptyState from '../components/EmptyState.js';
import HistoryRow from '../components/history/HistoryRow.js';
import Screen from '../components/Screen.js';
import SearchableList from '../components/SearchableList.js';
import ScanShareButton from '../components/share/ScanShareButton.js';
import TabHeader from '../components/TabHeader.js';
import { useI18n, useQuery } from '../contexts/AppContext.js';

const PAGE_SIZE = 50;

export default function HistoryScreen({ navigation }) {
  const { t } = useI18n();
  const [page, setPage] = useState({ search: '', limit: PAGE_SIZE });
  const summaries = useQuery('history', page);

  function loadMore() {
    if (summaries.length === page.limit) setPage({ ...page, limit: page.limit + PAGE_SIZE });
  }

  // The key stops the list from handing a swiped-open row to another analysis.
  const drawRow = (item) => <HistoryRow key={item.id} summary={item} />;

  const nothing = (
    <EmptyState icon="history" title={t('history.empty.title')} body={t('history.empty.body')}>
      <Button
        icon="creation"
        label={t('history.empty.action')}
        onPress={() => navigation.navigate('Analyze', { startTyping: true })}
      />
    </EmptyState>
  );

  return (
    <Screen
      scrolls={false}
      header={<TabHeader title={t('history.title')} action={<ScanShareButton />} />}
    >
      <SearchableList
        label={t('history.search')}
        search={page.search}
        onSearch={(search) => setPage({ search, limit: PAGE_SIZE })}
        items={summaries}
        drawItem={drawRow}
        whenEmpty={nothing}
        onEndReached={loadMore}
      />
    </Screen>
  );
}
