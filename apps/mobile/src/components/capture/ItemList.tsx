import { remainingValue, searchMatcher } from '@progress/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useText } from '@/i18n/useText';
import type { LocalItem } from '@/repositories/budgetRepository';
import { readLastApprovedPhotos, type CaptureSheet } from '@/repositories/captureRepository';
import { useDraftStore } from '@/store/draftStore';
import { DRAW_DISTANCE, listPadding, spacing } from '@/theme/tokens';
import { ChapterRow } from './ChapterRow';
import { draftTotals, type DraftContents } from './draftFields';
import { ItemCard } from './ItemCard';
import { ItemFilters, type ItemFilter } from './ItemFilters';
import { toItemRows, type ItemListRow } from './itemRows';
import { NoteSheet } from './NoteSheet';

/** Keeps the field's error, its slider and the amount above the keyboard too. */
const ROOM_UNDER_FIELD = 120;
const NONE: ReadonlySet<string> = new Set();

const keyboardAwareScroll = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView {...props} bottomOffset={ROOM_UNDER_FIELD} />
);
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
  const [folding, setFolding] = useState({ query, keys: NONE });
  const folded = folding.query === query ? folding.keys : NONE;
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

  function choose(next: ItemFilter) {
    setFilter({
      filter: next,
      touchedIds: draftTotals(contents, useDraftStore.getState().inputs).touchedIds,
    });
    setFolding({ query, keys: NONE });
  }
  function showAll() {
    choose('all');
    onQuery('');
  }
  function fold(key: string) {
    const next = new Set(folded);
    if (!next.delete(key)) next.add(key);
    setFolding({ query, keys: next });
  }

  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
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
        renderScrollComponent={keyboardAwareScroll}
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
