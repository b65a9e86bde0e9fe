import { Button } from '@mantine/core';
import { Compass } from 'react-feather';
import { Link } from 'react-router';
import { EmptyCard } from '../components/EmptyCard';
import { useText } from '../i18n';

export function NoSuchPage() {
  const t = useText();
  return (
    <EmptyCard order={1} icon={Compass} title={t('common.noPage')} hint={t('common.noPageHint')}>
      <Button component={Link} to="/">
        {t('common.backToProjects')}
      </Button>
    </EmptyCard>
  );
}
