import { passwordChange } from '@progress/api';
import { Button, Card, Stack, Text, Title } from '@mantine/core';
import { useRouteMutation } from '../../api/hooks';
import { useUser } from '../../app/context';
import { announce } from '../../components/announce';
import { ErrorAlert } from '../../components/ErrorAlert';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { PageHeader } from '../../components/PageHeader';
import { PasswordField } from '../../components/PasswordField';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useText } from '../../i18n';

export default function AccountPage() {
  const t = useText();
  const { displayName, email } = useUser();
  const { form, submit } = useSchemaForm(passwordChange, { currentPassword: '', newPassword: '' });
  const change = useRouteMutation('changePassword', {
    onSuccess: () => {
      form.reset();
      announce(t('account.passwordChanged'));
    },
  });

  return (
    <Stack maw={560}>
      <PageHeader title={t('common.nav.account')} hint={`${displayName} · ${email}`} />
      <Card>
        <Stack gap="xs">
          <Title order={2}>{t('common.language')}</Title>
          <LanguageSwitch />
          <Text size="sm" c="dimmed">
            {t('account.languageHint')}
          </Text>
        </Stack>
      </Card>
      <Card>
        <form noValidate onSubmit={submit((body) => change.mutate({ body }))}>
          <Stack>
            <Title order={2}>{t('account.changePassword')}</Title>
            <PasswordField label={t('account.currentPassword')} {...form.getInputProps('currentPassword')} />
            <PasswordField isNew label={t('account.newPassword')} {...form.getInputProps('newPassword')} />
            <Text size="sm" c="dimmed">
              {t('account.changeHint')}
            </Text>
            <ErrorAlert error={change.error} />
            <Button type="submit" w="fit-content" loading={change.isPending}>
              {t('account.changePassword')}
            </Button>
          </Stack>
        </form>
      </Card>
    </Stack>
  );
}
