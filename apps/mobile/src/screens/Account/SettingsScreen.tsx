import Constants from 'expo-constants';
import { useState } from 'react';
import { LanguagePills } from '@/components/account/LanguagePills';
import { PasswordSheet } from '@/components/account/PasswordSheet';
import { StorageCard } from '@/components/account/StorageCard';
import { AppText } from '@/components/shared/AppText';
import { ListCard } from '@/components/shared/ListCard';
import { PillButton } from '@/components/shared/PillButton';
import { Screen } from '@/components/shared/Screen';
import { useText } from '@/i18n/useText';
import { listUnsentSessions } from '@/repositories/sessionRepository';
import { useAccount, useAccountStore } from '@/store/accountStore';
import { askToConfirm, showNotice } from '@/store/feedbackStore';

export function SettingsScreen() {
  const t = useText();
  const { user, server, db } = useAccount();
  const signOut = useAccountStore((state) => state.signOut);
  const [changingPassword, setChangingPassword] = useState(false);

  async function confirmSignOut() {
    const count = (await listUnsentSessions(db)).length;
    const question =
      count > 0
        ? {
            title: t('settings.unsentTitle', { count }),
            message: t('settings.unsentMessage'),
            confirmLabel: t('settings.deleteAndSignOut'),
          }
        : {
            title: t('settings.signOutTitle'),
            message: t('settings.signOutMessage'),
            confirmLabel: t('settings.signOut'),
          };
    if (await askToConfirm({ ...question, destructive: true })) await signOut();
  }

  return (
    <Screen title={t('settings.title')}>
      <ListCard icon="user" title={user.displayName} details={[user.email]}>
        <PillButton
          compact
          kind="secondary"
          label={t('settings.changePassword')}
          onPress={() => setChangingPassword(true)}
        />
      </ListCard>
      <ListCard icon="globe" title={t('settings.language')}>
        <LanguagePills />
      </ListCard>
      <StorageCard />
      <ListCard
        icon="log-out"
        tone="danger"
        title={t('settings.signOut')}
        onPress={() => void confirmSignOut().catch(() => showNotice(t('problems.phone_storage')))}
      />
      <AppText variant="caption" tone="muted" center>
        {t('signIn.serverIs', { server })}
        {'\n'}
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Screen>
  );
}
