import type { Account } from '@progress/api';
import { Text } from '@mantine/core';
import { useRouteMutation } from '../../api/hooks';
import { FormDialog } from '../../components/FormDialog';
import { useText } from '../../i18n';
import { LinkDialog } from './LinkDialog';

export function ResetDialog({ account, onClose }: { account: Account; onClose: () => void }) {
  const t = useText();
  const name = account.displayName;
  const reset = useRouteMutation('createLink');
  if (reset.data) return <LinkDialog name={name} {...reset.data} onClose={onClose} />;
  return (
    <FormDialog
      title={t('people.newLinkFor', { name })}
      submitLabel={t('people.createLink')}
      write={reset}
      onSubmit={() => reset.mutate({ params: { userId: account.id } })}
      onClose={onClose}
    >
      <Text>{t('people.newLinkHint')}</Text>
    </FormDialog>
  );
}
