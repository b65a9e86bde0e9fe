import { Banner } from '@/components/shared/Banner';
import { useOpenSettings } from '@/hooks/useOpenSettings';
import { useText } from '@/i18n/useText';
import { useSiteStore } from '@/store/siteStore';

export function LockBanner() {
  const t = useText();
  const lock = useSiteStore((site) => (site.started ? site.lock : null));
  const openSettings = useOpenSettings(lock);
  if (!lock) return null;
  return (
    <Banner
      tone="warning"
      icon="lock"
      message={`${t(`location.lock.${lock}`)} ${t('location.kept')}`}
      action={openSettings}
    />
  );
}
