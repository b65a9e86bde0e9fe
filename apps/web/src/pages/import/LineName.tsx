import type { NewLine } from '@progress/api';
import { Text } from '@mantine/core';

export function LineName({
  line,
  owner,
}: {
  line: Pick<NewLine, 'code' | 'chapter' | 'description'>;
  owner?: string;
}) {
  return (
    <>
      <Text inherit lineClamp={2} title={line.description}>
        {line.description}
      </Text>
      <Text size="xs" c="dimmed" lineClamp={1}>
        {[owner, line.chapter, line.code].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}
