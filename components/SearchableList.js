import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '../contexts/AppContext.js';
import { SPACE } from '../theme/tokens.js';
import EmptyState from './EmptyState.js';
import SearchBox from './SearchBox.js';

/** A search box above a long list. `whenEmpty` shows when there is nothing even to search. */
export default function SearchableList({
  label,
  search,
  onSearch,
  items,
  drawItem,
  whenEmpty,
  onEndReached,
}) {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const noMatch = (
    <EmptyState
      icon="text-search"
      title={t('common.noMatch.title')}
      body={t('common.noMatch.body')}
    />
  );
  return (
    <>
      <SearchBox label={label} value={search} onChangeText={onSearch} />
      {items && (
        <FlashList
          data={items}
          renderItem={({ item }) => <View style={styles.row}>{drawItem(item)}</View>}
          ListEmptyComponent={
            <View style={styles.empty}>{search.trim() ? noMatch : whenEmpty}</View>
          }
          onEndReached={onEndReached}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: SPACE.xxl * 2 },
  row: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
});
