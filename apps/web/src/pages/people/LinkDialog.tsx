import { Button, CopyButton, Stack, Text, TextInput } from '@mantine/core';
import { Dialog } from '../../components/FormDialog';
import { useFormat, useText } from '../../i18n';

export interface IssuedLink {
  name: string;
  link: string;
  linkExpiresAt: string;
}

export function LinkDialog({ name, link, linkExpiresAt, onClose }: IssuedLink & { onClose: () => void }) {
  const t = useText();
  const format = useFormat();
  return (
    <Dialog title={t('people.linkFor', { name })} onClose={onClose}>
      <Stack>
        <Text size="sm">{t('people.linkHint', { expires: format.dateTime(linkExpiresAt) })}</Text>
        <TextInput
          label={t('people.link')}
          value={link}
          readOnly
          data-autofocus
          onFocus={(event) => event.currentTarget.select()}
        />
        {/* A browser opens its clipboard only over HTTPS or on this machine. */}
        {window.isSecureContext && (
          <CopyButton value={link}>
            {({ copied, copy }) => (
              <Button onClick={copy}>{t(copied ? 'people.copied' : 'people.copy')}</Button>
            )}
          </CopyButton>
        )}
        <Button variant="default" onClick={onClose}>
          {t('common.continue')}
        </Button>
      </Stack>
    </Dialog>
  );
}
