import { Button, Group, Modal, Stack } from '@mantine/core';
import { useEffect, useState, type FormEvent, type ReactNode } from 'react';
import { useText } from '../i18n';
import { ErrorAlert } from './ErrorAlert';

interface DialogProps {
  title: string;
  onClose: () => void;
  size?: 'md' | 'lg' | 'xl';
  children: ReactNode;
}

/** Mount it to open it. Neither a click outside nor Escape throws away what was typed. */
export function Dialog({ title, onClose, size = 'md', children }: DialogProps) {
  const t = useText();
  // Mantine hands the focus back only when a modal closes while still mounted.
  const [opener] = useState(() => document.activeElement);
  const [edited, setEdited] = useState(false);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
  return (
    <Modal
      opened
      title={title}
      onClose={onClose}
      size={size}
      radius="lg"
      padding="lg"
      closeOnClickOutside={false}
      closeOnEscape={!edited}
      onInput={() => setEdited(true)}
      closeButtonProps={{ 'aria-label': t('common.close'), radius: 'xl' }}
      styles={{ title: { fontSize: '1.25rem', fontWeight: 600, lineHeight: 1.3 } }}
    >
      {children}
    </Modal>
  );
}

interface FormProps extends DialogProps {
  submitLabel: string;
  onSubmit: (event: FormEvent<HTMLFormElement>) => void;
  /** The mutation that the button starts. Its error is shown above the buttons. */
  write: { isPending: boolean; error: unknown };
  danger?: boolean;
  disabled?: boolean;
}

/** A form in a dialog, or with only a sentence inside, a confirmation. */
export function FormDialog({
  submitLabel,
  onSubmit,
  write,
  danger,
  disabled,
  children,
  ...dialog
}: FormProps) {
  const t = useText();
  return (
    <Dialog {...dialog}>
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          // React carries the event through the portal, to any form around the dialog.
          event.stopPropagation();
          onSubmit(event);
        }}
      >
        <Stack>
          {children}
          <ErrorAlert error={write.error} />
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={dialog.onClose}>
              {t('common.cancel')}
            </Button>
            <Button
              type="submit"
              color={danger ? 'red' : undefined}
              loading={write.isPending}
              disabled={disabled}
            >
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Dialog>
  );
}
