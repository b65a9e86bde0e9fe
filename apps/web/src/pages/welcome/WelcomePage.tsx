import { linkRedemption, type RouteReply } from '@progress/api';
import { Button, Stack, TextInput } from '@mantine/core';
import { Link, useLocation, useNavigate } from 'react-router';
import type { z } from 'zod';
import { callRoute } from '../../api/callRoute';
import { useRouteQuery, useWrite } from '../../api/hooks';
import { isRefusal } from '../../api/queryCache';
import { switchUser } from '../../api/signedIn';
import { PublicCard } from '../../app/PublicCard';
import { ErrorAlert } from '../../components/ErrorAlert';
import { Loaded } from '../../components/Loaded';
import { PageHeader } from '../../components/PageHeader';
import { PasswordField } from '../../components/PasswordField';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useText } from '../../i18n';

async function redeemAndSignIn(body: z.output<typeof linkRedemption>) {
  const { email } = await callRoute('redeemLink', { body });
  return callRoute('browserSignIn', { body: { email, password: body.password } });
}

function PasswordForm({ token, link }: { token: string; link: RouteReply<'inspectLink'> }) {
  const t = useText();
  const navigate = useNavigate();
  const firstRun = link.purpose === 'setup';
  const { form, submit } = useSchemaForm(linkRedemption, {
    token,
    password: '',
    ...(firstRun && { email: '', displayName: '' }),
  });
  const redeem = useWrite(redeemAndSignIn, {
    refresh: false,
    onSuccess: (user) => {
      switchUser(user);
      void navigate('/', { replace: true });
    },
  });

  return (
    <form noValidate onSubmit={submit(redeem.mutate)}>
      <Stack>
        <PageHeader
          title={t(`account.link.title.${link.purpose}`)}
          hint={t(`account.link.hint.${link.purpose}`, { email: link.email ?? '' })}
        />
        {firstRun && (
          <>
            <TextInput label={t('account.name')} autoComplete="name" {...form.getInputProps('displayName')} />
            <TextInput
              label={t('account.email')}
              type="email"
              autoComplete="username"
              {...form.getInputProps('email')}
            />
          </>
        )}
        <PasswordField isNew label={t('account.password')} {...form.getInputProps('password')} />
        <ErrorAlert error={redeem.error} />
        <Button type="submit" size="md" loading={redeem.isPending}>
          {t('account.link.submit')}
        </Button>
      </Stack>
    </form>
  );
}

export default function WelcomePage() {
  const t = useText();
  const token = useLocation().hash.slice(1);
  const query = useRouteQuery('inspectLink', { body: { token } });
  const unusable = isRefusal(query.error, 'link_invalid') || isRefusal(query.error, 'invalid_request');
  return (
    <PublicCard>
      {unusable ? (
        <>
          <PageHeader title={t('account.link.unusable')} hint={t('errors.code.link_invalid')} />
          <Button component={Link} to="/sign-in">
            {t('account.signIn')}
          </Button>
        </>
      ) : (
        <Loaded query={query}>{(link) => <PasswordForm key={token} token={token} link={link} />}</Loaded>
      )}
    </PublicCard>
  );
}
