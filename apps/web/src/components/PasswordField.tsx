import { LIMITS } from '@progress/domain';
import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import { useText } from '../i18n';

export function PasswordField({ isNew, ...input }: PasswordInputProps & { isNew?: boolean }) {
  const t = useText();
  return (
    <PasswordInput
      autoComplete={isNew ? 'new-password' : 'current-password'}
      description={isNew && t('account.passwordHint', { count: LIMITS.passwordMin })}
      visibilityToggleButtonProps={{ 'aria-label': t('account.showPassword') }}
      {...input}
    />
  );
}
