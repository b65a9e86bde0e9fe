import { Box, Text } from '@mantine/core';

/** Someone's own words, with their line breaks. Draws nothing for an empty note. */
export function QuotedNote({ label, note }: { label: string; note: string | null }) {
  if (!note) return null;
  return (
    <Box bg="gray.0" bdrs="md" px="sm" py="xs">
      <Text size="xs" c="dimmed">
        {label}
      </Text>
      <Text size="sm" style={{ whiteSpace: 'pre-wrap' }}>
        {note}
      </Text>
    </Box>
  );
}
