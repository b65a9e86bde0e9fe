import { LIMITS } from '@progress/domain';
import { useState, type ComponentProps } from 'react';
import { RoundButton } from '@/components/shared/RoundButton';
import { TextField } from '@/components/shared/TextField';
import { useText } from '@/i18n/useText';

export function PasswordField(props: ComponentProps<typeof TextField>) {
  const t = useText();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.passwordMax}
      suffix={
        <RoundButton
          kind="plain"
          icon={shown ? 'eye-off' : 'eye'}
          label={shown ? t('signIn.hidePassword') : t('signIn.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
