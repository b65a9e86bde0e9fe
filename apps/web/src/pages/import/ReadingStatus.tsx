import { ApiError, type UnreadableReason } from '@progress/api';
import { Alert, Progress, Stack, Text } from '@mantine/core';
import { AlertCircle } from 'react-feather';
import { ErrorAlert } from '../../components/ErrorAlert';
import { useText } from '../../i18n';
import type { Translate } from '../../i18n/translate';
import type { FilePreview } from './useFilePreview';

function explain({ code, details = {} }: ApiError, t: Translate): string | undefined {
  const { reason, limit = 0, codes = [] } = details;
  if (code === 'file_unreadable')
    return t(`importing.unreadable.${reason as UnreadableReason}`, { place: codes.join(', ') });
  if (code === 'file_too_complex' && (reason === 'rows' || reason === 'lots'))
    return t('importing.source.tooManyRows', { limit });
  return undefined;
}

/** The upload's progress, or why the file was refused. */
export function ReadingStatus({ file }: { file: FilePreview<unknown> }) {
  const t = useText();
  const { error, isReading, uploaded } = file;
  if (isReading) {
    const label = uploaded < 1 ? t('importing.uploading') : t('importing.reading');
    return (
      <Stack gap={4} role="status">
        <Text size="sm">{label}</Text>
        <Progress aria-label={label} value={Math.round(uploaded * 100)} animated={uploaded >= 1} />
      </Stack>
    );
  }
  const refusal = error instanceof ApiError && explain(error, t);
  return refusal ? (
    <Alert color="red" icon={<AlertCircle size={18} />}>
      {refusal}
    </Alert>
  ) : (
    <ErrorAlert error={error} onRetry={error instanceof ApiError ? undefined : file.retry} />
  );
}
