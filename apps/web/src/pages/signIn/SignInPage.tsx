import { credentials } from '@progress/api';
import { Button, Stack, Text, TextInput } from '@mantine/core';
import { Navigate, useLocation } from 'react-router';
import { useRouteMutation } from '../../api/hooks';
import { switchUser, useSignedInQuery } from '../../api/signedIn';
import { PublicCard } from '../../app/PublicCard';
import { ErrorAlert } from '../../components/ErrorAlert';
import { PageHeader } from '../../components/PageHeader';
import { PasswordField } from '../../components/PasswordField';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useText } from '../../i18n';

export default function SignInPage() {
  const t = useText();
  const { from = '/' } = (useLocation().state ?? {}) as { from?: string };
  const { data: user } = useSignedInQuery();
  const { form, submit } = useSchemaForm(credentials, { email: '', password: '' });
  const signIn = useRouteMutation('browserSignIn', { refresh: false, onSuccess: switchUser });
  if (user) return <Navigate to={from} replace />;

  return (
    <PublicCard>
      <PageHeader title={t('account.signIn')} />
      <form noValidate onSubmit={submit((body) => signIn.mutate({ body }))}>
        <Stack>
          <TextInput
            label={t('account.email')}
            type="email"
            autoComplete="username"
            autoFocus
            {...form.getInputProps('email')}
          />
          <PasswordField label={t('account.password')} {...form.getInputProps('password')} />
          <ErrorAlert error={signIn.error} />
          <Button type="submit" size="md" loading={signIn.isPending}>
            {t('account.signIn')}
          </Button>
        </Stack>
      </form>
      <Text size="xs" c="dimmed" ta="center">
        {t('account.forgotten')}
      </Text>
    </PublicCard>
  );
}
