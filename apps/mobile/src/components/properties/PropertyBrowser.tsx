import { foldText, propertyKind, searchMatcher } from '@progress/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { ListCard } from '@/components/shared/ListCard';
import { SessionStatusPill } from '@/components/shared/SessionStatusPill';
import { Unread } from '@/components/shared/Unread';
import type { LocalProject, LocalProperty } from '@/db/schema';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';
import { useText } from '@/i18n/useText';
import { hasGeneralWorks, listProperties } from '@/repositories/budgetRepository';
import { DRAW_DISTANCE, listPadding, spacing } from '@/theme/tokens';
import { blockName } from './BlockSheet';
import { PropertyCard } from './PropertyCard';
import { PropertyCell } from './PropertyCell';
import { KIND_ICONS } from './propertyLooks';
import { NO_FILTERS, type PropertyRow, type StateFilter } from './propertyRows';
import { PropertyTools } from './PropertyTools';
import { usePropertyRows } from './usePropertyRows';

/** A list this short is read at a glance. */
const TOOLS_FROM = 6;

interface Props {
  project: LocalProject;
  /** Null is General works. */
  onChoose: (propertyId: string | null) => void;
  draftPropertyIds?: readonly (string | null)[];
  /** Makes each property a tick box, and leaves out General works. */
  selectedIds?: readonly string[];
  only?: (property: LocalProperty) => boolean;
  /** Each new object resets the filters to its state. */
  preset?: { state: StateFilter };
  header?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function PropertyBrowser(props: Props) {
  const { project, onChoose, draftPropertyIds = [], selectedIds, only, preset } = props;
  const t = useText();
  const kind = propertyKind(project.type);
  const { data: all, failed } = useLocalQuery(['projects'], listProperties, project.id);
  const { data: hasGeneral } = useLocalQuery(['projects'], hasGeneralWorks, project.id);
  const properties = useMemo(() => (only ? all?.filter(only) : all) ?? [], [all, only]);
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...preset });
  const [applied, setApplied] = useState(preset);
  if (preset !== applied) {
    setApplied(preset);
    setFilters({ ...NO_FILTERS, ...preset });
  }
  const { rows, columns, nowMs, chooseGrid, ...view } = usePropertyRows(properties, filters, kind === 'lot');
  const choose = useSteadyCallback(onChoose);
  if (!all || hasGeneral === undefined) return <Unread failed={failed} />;

  const isSifted = filters.state !== 'all' || filters.block !== null;
  const showsGeneral =
    hasGeneral &&
    !selectedIds &&
    !isSifted &&
    searchMatcher(filters.query)(foldText(t('common.generalWorks')));
  const choiceOf = (property: LocalProperty) => ({
    property,
    nowMs,
    onChoose: choose,
    hasDraft: draftPropertyIds.includes(property.id),
    selected: selectedIds?.includes(property.id),
  });

  function renderRow({ item: row }: { item: PropertyRow }) {
    if (row.type === 'block') {
      return (
        <AppText variant="title" role="heading" style={styles.block}>
          {blockName(t, row.block)}
        </AppText>
      );
    }
    if (row.type === 'card') {
      return (
        <View style={styles.card}>
          <PropertyCard icon={KIND_ICONS[kind]} {...choiceOf(row.property)} />
        </View>
      );
    }
    return (
      <View style={styles.cells}>
        {Array.from({ length: columns }, (_, column) => row.properties[column]).map((property, column) => (
          <View key={column} style={styles.slot}>
            {property && <PropertyCell {...choiceOf(property)} />}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={props.refreshControl}
      contentContainerStyle={listPadding}
      ListHeaderComponent={
        <View style={styles.header}>
          {props.header}
          {(properties.length >= TOOLS_FROM || isSifted) && (
            <PropertyTools
              {...view}
              searchLabel={t(`properties.search.${kind}`)}
              filters={filters}
              onFilter={setFilters}
              onGrid={chooseGrid}
            />
          )}
          {showsGeneral && (
            <ListCard
              icon="layers"
              title={t('common.generalWorks')}
              details={[t('properties.generalHint')]}
              trailing={draftPropertyIds.includes(null) && <SessionStatusPill status="draft" />}
              onPress={() => onChoose(null)}
            />
          )}
          {rows.length === 0 && !showsGeneral && (
            <EmptyCard
              icon="search"
              title={t('properties.noMatch')}
              message={t('properties.noMatchHint')}
              action={{ label: t('properties.clearFilters'), onPress: () => setFilters(NO_FILTERS) }}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  block: { paddingTop: spacing.lg },
  card: { paddingTop: spacing.md },
  cells: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  slot: { flex: 1, flexDirection: 'row' },
});
