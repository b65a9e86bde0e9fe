import { Button } from '@mantine/core';
import { Download } from 'react-feather';
import { routeAddress } from '../../api/callRoute';
import { useLanguage, useText } from '../../i18n';

export function ExportBudgetButton({ projectId }: { projectId: string }) {
  const t = useText();
  const language = useLanguage();
  return (
    <Button
      component="a"
      href={routeAddress('exportBudget', { params: { projectId }, query: { language } })}
      download
      variant="default"
      leftSection={<Download size={16} aria-hidden />}
    >
      {t('importing.export')}
    </Button>
  );
}
