import { chapterTree, type ChapterBranch } from '@progress/domain';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { Loaded } from '../../components/Loaded';
import { SectionCard } from '../../components/SectionCard';
import { useText } from '../../i18n';
import { filtered } from './filtered';
import { GrowingList } from './GrowingList';
import { StandingRow } from './StandingRow';

/** The outermost level that divides the budget, since many hang from one root chapter. */
function mainChapters(branches: ChapterBranch[]): ChapterBranch[] {
  const [only] = branches;
  return branches.length === 1 && only?.children.length ? mainChapters(only.children) : branches;
}

export function ChaptersCard({ propertyId }: { propertyId: string | undefined }) {
  const t = useText();
  const { id: projectId } = useProject();
  const query = useRouteQuery('listChapters', { params: { projectId }, query: { propertyId } });
  const budget = `/projects/${projectId}/budget`;
  return (
    <SectionCard
      title={t('progress.byChapter')}
      more={{ to: filtered(budget, { property: propertyId }), label: t('progress.allItems') }}
    >
      <Loaded query={query}>
        {(chapters) => (
          <GrowingList rows={mainChapters(chapterTree(chapters))} empty={t('progress.noBudget')}>
            {(total) => (
              <StandingRow
                key={total.chapter}
                to={filtered(budget, { property: propertyId, chapter: total.chapter })}
                title={total.name || t('terms.noChapter')}
                standing={total}
              />
            )}
          </GrowingList>
        )}
      </Loaded>
    </SectionCard>
  );
}
