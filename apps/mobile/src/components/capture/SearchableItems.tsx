import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/shared/SearchField';
import { useText } from '@/i18n/useText';
import type { CaptureSheet } from '@/repositories/captureRepository';
import { spacing } from '@/theme/tokens';
import type { DraftContents } from './draftFields';
import { ItemList } from './ItemList';

/** The search field shows each letter at once, and the list follows when there is time. */
export function SearchableItems({ sheet, contents }: { sheet: CaptureSheet; contents: DraftContents }) {
  const t = useText();
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('capture.search')} value={query} onChangeText={setQuery} />
      </View>
      <ItemList sheet={sheet} contents={contents} query={useDeferredValue(query)} onQuery={setQuery} />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs } });
