import { useState } from 'react';
import { allowsPlainHttp } from '@/config/serverAddress';
import { problemText } from '@/i18n/problemText';
import { useText } from '@/i18n/useText';
import { useAccountStore } from '@/store/accountStore';
import { problemOf } from '@/sync/problems';
import { normalizeServerAddress } from '@/sync/serverAddress';
import type { Problem } from '@/types/problem';

const NO_SERVER: Problem['code'][] = ['unreachable', 'unexpected_reply', 'not_found'];

export function useSignInForm() {
  const t = useText();
  const { server, lastEmail, signIn } = useAccountStore();
  const [fields, setFields] = useState({ server, email: lastEmail, password: '' });
  const [editingServer, setEditingServer] = useState(server === '');
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  const address = normalizeServerAddress(fields.server);
  const insecure = address?.startsWith('http:') && !allowsPlainHttp();
  const errors = {
    server: address === null ? t('signIn.serverInvalid') : insecure ? t('signIn.serverNeedsHttps') : null,
    email: fields.email.trim() ? null : t('signIn.emailMissing'),
    password: fields.password ? null : t('signIn.passwordMissing'),
  };

  async function submit() {
    setTried(true);
    if (errors.server) setEditingServer(true);
    if (busy || address === null || Object.values(errors).some(Boolean)) return;
    setProblem(null);
    setBusy(true);
    await signIn(address, fields.email.trim(), fields.password).catch((error: unknown) =>
      setProblem(problemOf(error)),
    );
    setBusy(false);
  }

  return {
    field: (name: keyof typeof fields) => ({
      value: fields[name],
      error: tried ? errors[name] : null,
      onChangeText: (text: string) => setFields((current) => ({ ...current, [name]: text })),
    }),
    editingServer,
    editServer: () => setEditingServer(true),
    failure: problem && (NO_SERVER.includes(problem.code) ? t('signIn.noServer') : problemText(t, problem)),
    busy,
    submit: () => void submit(),
  };
}
