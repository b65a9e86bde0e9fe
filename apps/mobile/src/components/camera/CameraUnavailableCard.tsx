import { EmptyCard } from '@/components/shared/EmptyCard';
import { PillButton } from '@/components/shared/PillButton';
import { useOpenSettings } from '@/hooks/useOpenSettings';
import { useText } from '@/i18n/useText';

interface Props {
  reason: 'denied' | 'missing';
  onGallery: () => void;
}

export function CameraUnavailableCard({ reason, onGallery }: Props) {
  const t = useText();
  const openSettings = useOpenSettings(reason);
  const isDenied = reason === 'denied';
  return (
    <EmptyCard
      icon="camera-off"
      tone="warning"
      title={isDenied ? t('camera.denied') : t('camera.missing')}
      message={isDenied ? t('camera.deniedHint') : t('camera.missingHint')}
      action={openSettings}
    >
      <PillButton kind="secondary" label={t('camera.gallery')} onPress={onGallery} />
    </EmptyCard>
  );
}
