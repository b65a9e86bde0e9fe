import { routeAddress } from '../../api/callRoute';
import { DownloadButton } from '../../components/DownloadButton';
import { useLanguage, useText } from '../../i18n';

export function ExportBudgetButton({ projectId }: { projectId: string }) {
  const t = useText();
  const language = useLanguage();
  const address = routeAddress('exportBudget', { params: { projectId }, query: { language } });
  return <DownloadButton label={t('importing.export')} address={address} />;
}
