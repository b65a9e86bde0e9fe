import { Alert, Button, List } from '@mantine/core';
import { AlertCircle } from 'react-feather';
import { useText } from '../i18n';
import { describeError } from '../i18n/describeError';

/** Draws nothing while there is no error. */
export function ErrorAlert({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  const t = useText();
  if (!error) return null;
  const { message, details } = describeError(error, t);
  return (
    <Alert color="red" icon={<AlertCircle size={18} />}>
      {message}
      {details.length > 0 && (
        <List size="sm" mt={4}>
          {details.map((detail, index) => (
            <List.Item key={index}>{detail}</List.Item>
          ))}
        </List>
      )}
      {onRetry && (
        <Button display="block" variant="default" size="xs" mt="xs" onClick={() => void onRetry()}>
          {t('common.retry')}
        </Button>
      )}
    </Alert>
  );
}
