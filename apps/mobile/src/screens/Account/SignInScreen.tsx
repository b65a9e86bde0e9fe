import { LIMITS } from '@progress/domain';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LanguagePills } from '@/components/account/LanguagePills';
import { PasswordField } from '@/components/account/PasswordField';
import { AppText } from '@/components/shared/AppText';
import { Backdrop } from '@/components/shared/Backdrop';
import { Banner } from '@/components/shared/Banner';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { PillButton } from '@/components/shared/PillButton';
import { TextField } from '@/components/shared/TextField';
import { useText } from '@/i18n/useText';
import { useAccountStore } from '@/store/accountStore';
import { colors, radii, spacing } from '@/theme/tokens';
import { useSignInForm } from './useSignInForm';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, maxLength: LIMITS.shortText } as const;

export function SignInScreen() {
  const t = useText();
  const { bottom } = useSafeAreaInsets();
  const reason = useAccountStore((state) => state.reason);
  const form = useSignInForm();
  const password = useRef<TextInput>(null);

  return (
    <Backdrop>
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxxl * 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, { paddingBottom: bottom + spacing.lg }]}
      >
        <View style={styles.top}>
          <View style={styles.mark}>
            <Icon name="map-pin" size={24} color={colors.onInk} />
          </View>
          <LanguagePills />
        </View>
        <View style={styles.middle}>
          <View style={styles.titles}>
            <AppText variant="heading" role="heading">
              {t('signIn.title')}
            </AppText>
            <AppText tone="muted">{t('signIn.tagline')}</AppText>
          </View>
          {reason && !form.failure && <Banner tone="warning" message={t(`signIn.reason.${reason}`)} />}
          <Card>
            {form.editingServer && (
              <TextField
                label={t('signIn.server')}
                hint={t('signIn.serverHint')}
                inputMode="url"
                {...VERBATIM}
                {...form.field('server')}
              />
            )}
            <TextField
              label={t('signIn.email')}
              inputMode="email"
              autoComplete="email"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => password.current?.focus()}
              {...VERBATIM}
              {...form.field('email')}
            />
            <PasswordField
              ref={password}
              label={t('signIn.password')}
              autoComplete="current-password"
              returnKeyType="go"
              onSubmitEditing={form.submit}
              {...form.field('password')}
            />
            {form.failure && <Banner tone="danger" message={form.failure} />}
            <PillButton label={t('signIn.submit')} busy={form.busy} onPress={form.submit} />
            <AppText variant="caption" tone="muted" center>
              {t('signIn.forgotten')}
            </AppText>
          </Card>
        </View>
        {!form.editingServer && (
          <View style={styles.server}>
            <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.address}>
              {t('signIn.serverIs', { server: form.field('server').value.replace('https://', '') })}
            </AppText>
            <PillButton
              compact
              kind="quiet"
              label={t('signIn.changeServer')}
              accessibilityLabel={t('signIn.changeServerLabel')}
              onPress={form.editServer}
            />
          </View>
        )}
      </KeyboardAwareScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  mark: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.ink,
  },
  middle: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  titles: { gap: spacing.xs },
  server: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  address: { flexShrink: 1 },
});
