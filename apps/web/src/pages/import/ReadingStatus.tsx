import { ApiError, type UnreadableReason } from '@progress/api';
import { Alert, Progress, Stack, Text } from '@mantine/core';
import { AlertCircle } from 'react-feather';
import { ErrorAlert } from '../../components/ErrorAlert';
import { useText } from '../../i18n';
import type { FilePreview } from './useFilePreview';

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
  if (!(error instanceof ApiError) || error.code !== 'file_unreadable') {
    return <ErrorAlert error={error} onRetry={error instanceof ApiError ? undefined : file.retry} />;
  }
  const reason = error.details?.reason as UnreadableReason;
  return (
    <Alert color="red" icon={<AlertCircle size={18} />}>
      {t(`importing.unreadable.${reason}`, { place: error.details?.codes?.join(', ') ?? '' })}
    </Alert>
  );
}
