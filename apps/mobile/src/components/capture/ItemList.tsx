import { remainingValue, searchMatcher } from '@progress/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useText } from '@/i18n/useText';
import type { LocalItem } from '@/repositories/budgetRepository';
import { readLastApprovedPhotos, type CaptureSheet } from '@/repositories/captureRepository';
import { useDraftStore } from '@/store/draftStore';
import { DRAW_DISTANCE, listPadding, spacing } from '@/theme/tokens';
import { ChapterRow } from './ChapterRow';
import { draftTotals, type DraftContents } from './draftFields';
import { FieldScroller } from './FieldScroller';
import { ItemCard } from './ItemCard';
import { ItemFilters, type ItemFilter } from './ItemFilters';
import { toItemRows, type ItemListRow } from './itemRows';
import { NoteSheet } from './NoteSheet';

const NONE: ReadonlySet<string> = new Set();

const keyOf = (row: ItemListRow) => row.key;
const typeOf = (row: ItemListRow) => row.type;
const isComplete = (item: LocalItem) => remainingValue(item) === 0;

interface Props {
  sheet: CaptureSheet;
  contents: DraftContents;
  query: string;
  onQuery: (query: string) => void;
}

export const ItemList = memo(function ItemList({ sheet, contents, query, onQuery }: Props) {
  const t = useText();
  const { session, project, items } = sheet;
  const list = useRef<FlashListRef<ItemListRow>>(null);
  const { data: lastApproved } = useLocalQuery(
    ['approvedPhotos'],
    readLastApprovedPhotos,
    project.id,
    session.propertyId,
  );
  // The changed items are those of the moment of choosing, so that a card stays while its field is emptied.
  const [{ filter, touchedIds }, setFilter] = useState({ filter: 'all' as ItemFilter, touchedIds: NONE });
  // A folded chapter must not hide what a new search finds.
  const [folded, setFolded] = useState(NONE);
  const [foldedFor, setFoldedFor] = useState(query);
  if (query !== foldedFor) {
    setFoldedFor(query);
    setFolded(NONE);
  }
  const [noted, setNoted] = useState<LocalItem | null>(null);

  const complete = useMemo(() => new Set(items.filter(isComplete)), [items]);
  const rows = useMemo(() => {
    const matches = searchMatcher(query);
    const passes = (item: LocalItem) =>
      filter === 'changed'
        ? touchedIds.has(item.id)
        : filter === 'all' || complete.has(item) === (filter === 'complete');
    return toItemRows(
      items.filter((item) => passes(item) && matches(item.searchText)),
      folded,
    );
  }, [items, complete, query, filter, touchedIds, folded]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  // These keep their identity, so that a search draws only the rows that it changes.
  const choose = useCallback(
    (next: ItemFilter) => {
      const { inputs } = useDraftStore.getState();
      setFilter({ filter: next, touchedIds: draftTotals(contents, inputs).touchedIds });
      setFolded(NONE);
    },
    [contents],
  );
  const fold = useCallback((key: string) => {
    setFolded((keys) => {
      const next = new Set(keys);
      return next.delete(key) ? next : next.add(key);
    });
  }, []);
  function showAll() {
    choose('all');
    onQuery('');
  }

  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item: row }) =>
          row.type === 'chapter' ? (
            <ChapterRow chapter={row} onFold={fold} />
          ) : (
            <ItemCard
              sessionId={session.id}
              project={project}
              item={row.item}
              entry={contents.entries.get(row.key)}
              lastApproved={lastApproved?.get(row.key)}
              onNote={setNoted}
            />
          )
        }
        renderScrollComponent={FieldScroller}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        // The iPhone's number pad has no key that closes it.
        keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
        contentContainerStyle={listPadding}
        ListHeaderComponent={
          <View style={rows[0]?.type !== 'chapter' && styles.filters}>
            <ItemFilters
              contents={contents}
              completeCount={complete.size}
              filter={filter}
              onChange={choose}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyCard
            icon="search"
            title={t('capture.noMatch')}
            action={{ label: t('capture.showAll'), onPress: showAll }}
          />
        }
      />
      {noted && (
        <NoteSheet
          sessionId={session.id}
          item={noted}
          storedNote={contents.entries.get(noted.id)?.note ?? ''}
          onClose={() => setNoted(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing.md },
});
