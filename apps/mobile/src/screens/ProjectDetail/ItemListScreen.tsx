import { chapterPath } from '@progress/domain';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemCard } from '@/components/items/ItemCard';
import { MissingScreen } from '@/components/project/MissingScreen';
import { AppText } from '@/components/shared/AppText';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { Screen } from '@/components/shared/Screen';
import { SearchField } from '@/components/shared/SearchField';
import { Unread } from '@/components/shared/Unread';
import { useGrowingLimit } from '@/hooks/useGrowingLimit';
import { useLastRead } from '@/hooks/useLastRead';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useText } from '@/i18n/useText';
import { searchItems } from '@/repositories/browseRepository';
import { readPlace } from '@/repositories/summaryRepository';
import { listPadding, spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/routes';

const PAGE_SIZE = 40;

export function ItemListScreen({ route, navigation }: ScreenProps<'ItemList'>) {
  const t = useText();
  const { projectId, propertyId, chapter } = route.params;
  const [query, setQuery] = useState('');
  const { limit, grow, reset } = useGrowingLimit(PAGE_SIZE);
  const { data: place, failed } = useLocalQuery(['projects'], readPlace, projectId, propertyId);
  const found = useLocalQuery(['projects', 'sessions'], searchItems, projectId, propertyId, {
    query,
    chapter,
    limit,
  });
  const items = useLastRead(found.data);
  if (!place) return <MissingScreen isGone={place === null} failed={failed} />;

  const { project, property } = place;
  const title =
    chapter === undefined ? t('items.title') : (chapterPath(chapter).at(-1) ?? t('project.noChapter'));
  function search(text: string) {
    setQuery(text);
    reset();
  }

  return (
    <Screen scroll={false} title={title} subtitle={property?.code ?? project.name}>
      <View style={styles.search}>
        <SearchField label={t('items.search')} value={query} onChangeText={search} />
      </View>
      {items ? (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => grow(items.length)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={listPadding}
          ListEmptyComponent={
            <EmptyCard icon="search" title={t('items.noMatch')} message={t('items.noMatchHint')} />
          }
          renderItem={({ item, index }) => (
            <>
              {item.chapter !== (items[index - 1]?.chapter ?? chapter ?? '') && (
                <AppText variant="caption" tone="muted" role="heading" style={index > 0 && styles.chapter}>
                  {item.chapter || t('project.noChapter')}
                </AppText>
              )}
              <ItemCard
                item={item}
                currency={project.currency}
                onPress={() => navigation.navigate('ItemHistory', { projectId, itemId: item.id })}
              />
            </>
          )}
        />
      ) : (
        <Unread failed={found.failed} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  chapter: { paddingTop: spacing.lg },
});
