import { Button, Center } from '@mantine/core';
import { useText } from '../i18n';

interface Props {
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

export function ShowMore({ query }: Props) {
  const t = useText();
  if (!query.hasNextPage) return null;
  return (
    <Center className="no-print">
      <Button variant="default" loading={query.isFetchingNextPage} onClick={() => void query.fetchNextPage()}>
        {t('common.showMore')}
      </Button>
    </Center>
  );
}
