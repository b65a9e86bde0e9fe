import { Paper, Text } from '@mantine/core';

/** Someone's own words, with their line breaks. Draws nothing for an empty note. */
export function QuotedNote({ label, note }: { label: string; note: string | null }) {
  if (!note) return null;
  return (
    <Paper bg="gray.0" px="sm" py="xs">
      <Text size="xs" c="dimmed">
        {label}
      </Text>
      <Text size="sm" style={{ whiteSpace: 'pre-wrap' }}>
        {note}
      </Text>
    </Paper>
  );
}
