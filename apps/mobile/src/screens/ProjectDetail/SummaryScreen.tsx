import { propertyKind, type Audience } from '@progress/domain';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LatestPhotosCard } from '@/components/photos/LatestPhotosCard';
import { ChaptersCard } from '@/components/project/ChaptersCard';
import { ProgressCard } from '@/components/project/ProgressCard';
import { SiteCard } from '@/components/project/SiteCard';
import { StandingsCard } from '@/components/project/StandingsCard';
import { WorkCard } from '@/components/project/WorkCard';
import { AppText } from '@/components/shared/AppText';
import { Unread } from '@/components/shared/Unread';
import type { LocalProject } from '@/db/schema';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useProjectRefresh } from '@/hooks/useProjectRefresh';
import { useText } from '@/i18n/useText';
import { readSummary, type ProjectSummary } from '@/repositories/summaryRepository';
import { listPadding, spacing } from '@/theme/tokens';
import type { TabProps } from '@/types/routes';

/** What each audience comes to see, most wanted first. */
const CARD_ORDER = {
  developer: ['standings', 'chapters', 'work', 'photos', 'site'],
  contractor: ['work', 'chapters', 'standings', 'photos', 'site'],
  architect: ['chapters', 'photos', 'work', 'standings', 'site'],
  government: ['site', 'chapters', 'standings', 'work', 'photos'],
  client: ['photos', 'chapters', 'standings', 'work', 'site'],
} as const satisfies Record<Audience, readonly string[]>;
const CARDS_AT_FIRST = 2;

export function SummaryScreen({
  project,
  navigation: tabs,
}: TabProps<'Summary'> & { project: LocalProject }) {
  const t = useText();
  const navigation = useNavigation();
  const { refreshControl } = useProjectRefresh();
  const { id: projectId, currency } = project;
  const { data: summary, failed } = useLocalQuery(
    ['projects', 'sessions', 'approvedPhotos'],
    readSummary,
    projectId,
  );
  // The later cards start below the screen, so the first frame need not wait for them.
  const cardCount = useDeferredValue(summary ? undefined : CARDS_AT_FIRST);

  function renderCards({ work, standings, chapters, photos, onlyPropertyId }: ProjectSummary) {
    const openItems =
      onlyPropertyId === undefined
        ? undefined
        : (chapter?: string) =>
            navigation.navigate('ItemList', { projectId, propertyId: onlyPropertyId, chapter });
    const cards = {
      site: <SiteCard project={project} />,
      chapters: <ChaptersCard chapters={chapters} currency={currency} onOpenItems={openItems} />,
      photos: (
        <LatestPhotosCard
          photos={photos}
          onSeeAll={() => navigation.navigate('PhotoTimeline', { projectId })}
        />
      ),
      work: work.sent.sessions + work.unsent.sessions > 0 && (
        <WorkCard
          totals={work}
          currency={currency}
          onOpen={(status) => tabs.navigate('Sessions', { status })}
        />
      ),
      standings: standings.length > 1 && (
        <StandingsCard
          title={t(`properties.tab.${propertyKind(project.type)}`)}
          standings={standings}
          onFilter={(state) => tabs.navigate('Properties', { state })}
          onOpen={(propertyId) => navigation.navigate('PropertyDetail', { projectId, propertyId })}
        />
      ),
    };
    return CARD_ORDER[project.audience]
      .slice(0, cardCount)
      .map((name) => <Fragment key={name}>{cards[name]}</Fragment>);
  }

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.cards}>
      <ProgressCard standing={project} currency={currency}>
        {project.propertyIds && summary && (
          <AppText variant="caption" tone="muted" center>
            {t('project.limitedTo', {
              count: summary.standings.length,
              code: summary.standings[0]?.code ?? '',
            })}
          </AppText>
        )}
      </ProgressCard>
      {summary ? renderCards(summary) : <Unread failed={failed} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ cards: { ...listPadding, paddingTop: spacing.md, gap: spacing.md } });
