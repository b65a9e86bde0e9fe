import { Button } from '@mantine/core';
import { Download } from 'react-feather';
import { fetchFile } from '../api/callRoute';
import { useWrite } from '../api/hooks';
import { ErrorAlert } from './ErrorAlert';
import { Dialog } from './FormDialog';

// The browser reads the address after the click has returned.
const KEPT_MS = 60_000;

interface Props {
  label: string;
  address: string;
  variant?: 'default' | 'filled';
}

/** Saves a workbook. A plain link would show nothing while a large one is made, and hide why one was refused. */
export function DownloadButton({ label, address, variant = 'default' }: Props) {
  const save = useWrite<void, void>(
    async () => {
      const file = await fetchFile(address);
      const href = URL.createObjectURL(file);
      Object.assign(document.createElement('a'), { href, download: file.name }).click();
      setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
    },
    { refresh: false },
  );
  return (
    <>
      <Button
        variant={variant}
        w="fit-content"
        leftSection={<Download size={16} aria-hidden />}
        loading={save.isPending}
        onClick={() => save.mutate()}
      >
        {label}
      </Button>
      {save.error && (
        <Dialog title={label} onClose={save.reset}>
          <ErrorAlert error={save.error} onRetry={() => save.mutate()} />
        </Dialog>
      )}
    </>
  );
}
