import { Center, Loader } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../i18n';
import { ErrorAlert } from './ErrorAlert';

export function Waiting() {
  const t = useText();
  return (
    <Center py={64} role="status" aria-label={t('common.loading')}>
      <Loader color="indigo" />
    </Center>
  );
}

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A query's loading and error states. A failed reload keeps the page, and whatever is typed in it. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  return (
    <>
      <ErrorAlert error={query.error} onRetry={query.refetch} />
      {query.data === undefined ? !query.error && <Waiting /> : children(query.data)}
    </>
  );
}
