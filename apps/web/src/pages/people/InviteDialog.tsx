import { newAccount, type Account } from '@progress/api';
import { Checkbox, TextInput } from '@mantine/core';
import { useRouteMutation } from '../../api/hooks';
import { FormDialog } from '../../components/FormDialog';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useText } from '../../i18n';
import { LinkDialog } from './LinkDialog';

/** Creates the account, then shows its link. It closes with the account, if one was made. */
export function InviteDialog({ onClose }: { onClose: (invited?: Account) => void }) {
  const t = useText();
  const { form, submit } = useSchemaForm(newAccount, { displayName: '', email: '', isAdmin: false });
  const invite = useRouteMutation('createAccount');

  const invited = invite.data;
  if (invited?.link && invited.linkExpiresAt) {
    const { displayName, link, linkExpiresAt } = invited;
    return (
      <LinkDialog
        name={displayName}
        link={link}
        linkExpiresAt={linkExpiresAt}
        onClose={() => onClose(invited)}
      />
    );
  }
  return (
    <FormDialog
      title={t('people.invite')}
      submitLabel={t('people.createLink')}
      write={invite}
      onSubmit={submit((body) => invite.mutate({ body }))}
      onClose={() => onClose()}
    >
      <TextInput label={t('account.name')} data-autofocus {...form.getInputProps('displayName')} />
      <TextInput label={t('account.email')} type="email" {...form.getInputProps('email')} />
      <Checkbox
        label={t('people.admin')}
        description={t('people.adminHint')}
        {...form.getInputProps('isAdmin', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}
