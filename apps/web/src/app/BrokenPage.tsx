import { Button, Container } from '@mantine/core';
import { AlertTriangle } from 'react-feather';
import { EmptyCard } from '../components/EmptyCard';
import { useText } from '../i18n';

/** Mostly seen when a page's script cannot load: with no network, or after the server was upgraded. */
export function BrokenPage() {
  const t = useText();
  return (
    <Container component="main" size="sm" py={64}>
      <EmptyCard
        order={1}
        icon={AlertTriangle}
        title={t('errors.pageNotLoaded')}
        hint={t('errors.pageNotLoadedHint')}
      >
        <Button onClick={() => location.reload()}>{t('common.reload')}</Button>
      </EmptyCard>
    </Container>
  );
}
