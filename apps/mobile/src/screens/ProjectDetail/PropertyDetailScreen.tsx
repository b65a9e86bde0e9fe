import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LatestPhotosCard } from '@/components/photos/LatestPhotosCard';
import { ChaptersCard } from '@/components/project/ChaptersCard';
import { MissingScreen } from '@/components/project/MissingScreen';
import { ProgressCard } from '@/components/project/ProgressCard';
import { StartButton } from '@/components/project/StartButton';
import { shownState, STATE_LOOKS } from '@/components/properties/propertyLooks';
import { AppText } from '@/components/shared/AppText';
import { Screen } from '@/components/shared/Screen';
import { StatusPill } from '@/components/shared/StatusPill';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useProjectRefresh } from '@/hooks/useProjectRefresh';
import { useText } from '@/i18n/useText';
import { acceptsCapture } from '@/repositories/budgetRepository';
import { readPropertySummary } from '@/repositories/summaryRepository';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/routes';

export function PropertyDetailScreen({ route, navigation }: ScreenProps<'PropertyDetail'>) {
  const t = useText();
  const { refreshControl } = useProjectRefresh();
  const [nowMs] = useState(Date.now);
  const { projectId, propertyId } = route.params;
  const { data, failed } = useLocalQuery(
    ['projects', 'approvedPhotos'],
    readPropertySummary,
    projectId,
    propertyId,
  );
  if (!data) return <MissingScreen isGone={data === null} failed={failed} />;

  const { project, property, chapters, photos } = data;
  const standing = property ?? {
    totalBudget: chapters.reduce((sum, chapter) => sum + chapter.totalBudget, 0),
    executedAmount: chapters.reduce((sum, chapter) => sum + chapter.executedAmount, 0),
    lastProgressAt: null,
  };
  const state = shownState(standing, nowMs);

  return (
    <Screen
      title={property?.code ?? t('common.generalWorks')}
      subtitle={project.name}

      refreshControl={refreshControl}
      footer={acceptsCapture(project) && chapters.length > 0 && <StartButton {...route.params} />}
    >
      <ProgressCard standing={standing} currency={project.currency}>
        <View style={styles.about}>
          <AppText tone="muted" style={styles.description}>
            {property?.description}
          </AppText>
          <StatusPill label={t(`properties.filter.${state}`)} {...STATE_LOOKS[state]} />
        </View>
      </ProgressCard>
      <ChaptersCard
        chapters={chapters}
        currency={project.currency}
        onOpenItems={(chapter) => navigation.navigate('ItemList', { projectId, propertyId, chapter })}
      />
      <LatestPhotosCard photos={photos} onSeeAll={() => navigation.navigate('PhotoTimeline', route.params)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { flexDirection: 'row', gap: spacing.sm },
  description: { flex: 1 },
});
