import { EmptyCard } from '@/components/shared/EmptyCard';
import { useText } from '@/i18n/useText';

export function DraftGoneCard() {
  const t = useText();
  return <EmptyCard icon="file" title={t('capture.gone')} message={t('capture.goneHint')} />;
}
