import type { ChapterBranch } from '@progress/domain';
import { AppText } from '@/components/shared/AppText';
import { SectionCard } from '@/components/shared/SectionCard';
import { useText } from '@/i18n/useText';
import { ChapterList } from './ChapterList';

interface Props {
  chapters: readonly ChapterBranch[];
  currency: string;
  /** Left out where a chapter's items are spread over many properties. */
  onOpenItems?: (chapter?: string) => void;
}

export function ChaptersCard({ chapters, currency, onOpenItems }: Props) {
  const t = useText();
  const isEmpty = chapters.length === 0;
  const link = onOpenItems && !isEmpty ? { label: t('project.allItems'), onPress: onOpenItems } : undefined;
  return (
    <SectionCard title={t('project.chapters')} link={link}>
      {isEmpty ? (
        <AppText tone="muted">{t('project.noBudget')}</AppText>
      ) : (
        <ChapterList chapters={chapters} currency={currency} onOpenItems={onOpenItems} />
      )}
    </SectionCard>
  );
}
