import { IMPORT_LIMITS, MEGABYTE } from '@progress/api';
import { Button, FileButton, Group, SegmentedControl, Stack, Text } from '@mantine/core';
import { useRef, useState } from 'react';
import { Upload } from 'react-feather';
import { useText } from '../../i18n';
import { PastedCells } from './PastedCells';

interface Props {
  accept: string;
  formats: string;
  mostRows: number;
  onSource: (file: File | null) => void;
}

const megabytes = IMPORT_LIMITS.fileBytes / MEGABYTE;

export function SourcePicker({ accept, formats, mostRows, onSource }: Props) {
  const t = useText();
  const [way, setWay] = useState('file');
  const [file, setFile] = useState<File | null>(null);
  const forget = useRef<() => void>(null);
  const isTooLarge = (chosen: File | null) => chosen !== null && chosen.size > IMPORT_LIMITS.fileBytes;

  function take(chosen: File | null) {
    setFile(chosen);
    onSource(isTooLarge(chosen) ? null : chosen);
    // Otherwise the browser ignores the same file, chosen again after it was corrected.
    forget.current?.();
  }

  return (
    <Stack gap="sm" align="stretch">
      <SegmentedControl
        aria-label={t('importing.source.label')}
        style={{ alignSelf: 'start' }}
        value={way}
        data={[
          { value: 'file', label: t('importing.source.file') },
          { value: 'paste', label: t('importing.source.paste') },
        ]}
        onChange={(next) => {
          setWay(next);
          take(null);
        }}
      />
      {way === 'paste' ? (
        <PastedCells
          label={t('importing.source.cells')}
          hint={t('importing.source.cellsHint')}
          onCells={onSource}
        />
      ) : (
        <Group gap="sm">
          <FileButton accept={accept} resetRef={forget} onChange={(chosen) => chosen && take(chosen)}>
            {(button) => (
              <Button
                {...button}
                variant={file ? 'default' : 'filled'}
                leftSection={<Upload size={16} aria-hidden />}
              >
                {file ? t('importing.source.chooseAnother') : t('importing.source.choose')}
              </Button>
            )}
          </FileButton>
          <Text size="sm" c={file ? undefined : 'dimmed'} style={{ overflowWrap: 'anywhere' }}>
            {file?.name ?? t('importing.source.limits', { formats, megabytes, rows: mostRows })}
          </Text>
        </Group>
      )}
      {isTooLarge(file) && (
        <Text role="alert" c="red" size="sm">
          {t('importing.source.tooLarge', { megabytes })}
        </Text>
      )}
    </Stack>
  );
}
