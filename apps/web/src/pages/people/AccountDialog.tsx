import { accountChange, type Account } from '@progress/api';
import { Checkbox, TextInput } from '@mantine/core';
import { useRouteMutation } from '../../api/hooks';
import { FormDialog } from '../../components/FormDialog';
import { changedFields } from '../../forms/changedFields';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useText } from '../../i18n';

export function AccountDialog({ account, onClose }: { account: Account; onClose: () => void }) {
  const t = useText();
  const { id: userId, displayName, isAdmin, active } = account;
  const { form, submit } = useSchemaForm(accountChange, { displayName, isAdmin, active });
  const change = useRouteMutation('changeAccount', { onSuccess: onClose });
  return (
    <FormDialog
      title={t('common.editNamed', { name: displayName })}
      submitLabel={t('common.save')}
      write={change}
      onSubmit={submit((fields) =>
        change.mutate({ params: { userId }, body: changedFields<typeof fields>(account, fields) }),
      )}
      onClose={onClose}
    >
      <TextInput label={t('account.name')} data-autofocus {...form.getInputProps('displayName')} />
      <Checkbox
        label={t('people.admin')}
        description={t('people.adminHint')}
        {...form.getInputProps('isAdmin', { type: 'checkbox' })}
      />
      <Checkbox
        label={t('people.active')}
        description={t('people.activeHint')}
        {...form.getInputProps('active', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}
