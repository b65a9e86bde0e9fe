import { Button, Group } from '@mantine/core';
import { useFormat } from '../i18n';

interface Props<Value> {
  options: { value: Value; label: string; count: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoicePills<Value extends string>({ options, value, onChange }: Props<Value>) {
  const format = useFormat();
  return (
    <Group gap={6}>
      {options.map((option) => (
        <Button
          key={option.value}
          variant={option.value === value ? 'filled' : 'white'}
          aria-pressed={option.value === value}
          px="sm"
          onClick={() => onChange(option.value)}
        >
          {option.label} · {format.number(option.count)}
        </Button>
      ))}
    </Group>
  );
}
