import { Group, Text } from '@mantine/core';

export function Figures({ figures }: { figures: [label: string, value: string][] }) {
  return (
    <Group gap="xs" style={{ columnGap: 40 }}>
      {figures.map(([label, value]) => (
        <div key={label} role="group" aria-label={label}>
          <Text size="sm" c="dimmed">
            {label}
          </Text>
          <Text size="xl" fw={700}>
            {value}
          </Text>
        </div>
      ))}
    </Group>
  );
}
