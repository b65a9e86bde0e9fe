import { newPassword } from '@progress/api';
import { LIMITS } from '@progress/domain';
import { useState } from 'react';
import { Banner } from '@/components/shared/Banner';
import { PillButton } from '@/components/shared/PillButton';
import { Sheet } from '@/components/shared/Sheet';
import { problemText } from '@/i18n/problemText';
import { useText } from '@/i18n/useText';
import { useAccountStore } from '@/store/accountStore';
import { showNotice } from '@/store/feedbackStore';
import { problemOf } from '@/sync/problems';
import type { Problem } from '@/types/problem';
import { PasswordField } from './PasswordField';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const t = useText();
  const changePassword = useAccountStore((state) => state.changePassword);
  const [current, setCurrent] = useState('');
  const [next, setNext] = useState('');
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);
  const rule = t('settings.passwordRule', { min: LIMITS.passwordMin });
  const nextIsValid = newPassword.safeParse(next).success;
  const currentIsWrong = problem?.code === 'wrong_password';

  async function save() {
    setTried(true);
    if (busy || current === '' || !nextIsValid) return;
    setBusy(true);
    try {
      await changePassword(current, next);
      onClose();
      showNotice(t('settings.passwordChanged'));
    } catch (error) {
      setProblem(problemOf(error));
      setBusy(false);
    }
  }

  return (
    <Sheet visible title={t('settings.changePassword')} onClose={onClose}>
      <PasswordField
        label={t('settings.currentPassword')}
        autoComplete="current-password"
        value={current}
        onChangeText={setCurrent}
        error={
          tried && current === ''
            ? t('signIn.passwordMissing')
            : currentIsWrong
              ? problemText(t, problem)
              : null
        }
      />
      <PasswordField
        label={t('settings.newPassword')}
        autoComplete="new-password"
        value={next}
        onChangeText={setNext}
        onSubmitEditing={() => void save()}
        hint={rule}
        error={tried && !nextIsValid ? rule : null}
      />
      {problem && !currentIsWrong && <Banner tone="danger" message={problemText(t, problem)} />}
      <PillButton label={t('settings.savePassword')} busy={busy} onPress={() => void save()} />
    </Sheet>
  );
}
