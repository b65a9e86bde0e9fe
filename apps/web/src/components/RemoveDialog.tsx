import type { ReactNode } from 'react';
import { useWrite } from '../api/hooks';
import { useText } from '../i18n';
import { FormDialog } from './FormDialog';

interface Props {
  name: string;
  remove: () => Promise<unknown>;
  onClose: () => void;
  disabled?: boolean;
  /** What removing it does. */
  children: ReactNode;
}

export function RemoveDialog({ name, remove, ...dialog }: Props) {
  const t = useText();
  const removal = useWrite<void, unknown>(remove, { onSuccess: dialog.onClose });
  return (
    <FormDialog
      danger
      title={t('common.removeQuestion', { name })}
      submitLabel={t('common.remove')}
      write={removal}
      onSubmit={() => removal.mutate()}
      {...dialog}
    />
  );
}
