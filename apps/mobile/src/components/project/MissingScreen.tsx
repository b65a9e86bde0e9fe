import { EmptyCard } from '@/components/shared/EmptyCard';
import { Screen } from '@/components/shared/Screen';
import { Unread } from '@/components/shared/Unread';
import { useText } from '@/i18n/useText';

/** A screen whose subject is still being read, could not be read, or is gone. */
export function MissingScreen({ isGone, failed }: { isGone: boolean; failed: boolean }) {
  const t = useText();
  return (
    <Screen title="" scroll={isGone}>
      {isGone ? (
        <EmptyCard icon="inbox" title={t('project.gone')} message={t('project.goneHint')} />
      ) : (
        <Unread failed={failed} />
      )}
    </Screen>
  );
}
