import { Chip, Group } from '@mantine/core';
import { useId } from 'react';
import { useFormat } from '../i18n';
import { dotted } from './labels';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string; count?: number }[];
  /** Undefined where none of the options is in force. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoicePills<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const format = useFormat();
  const name = useId();
  return (
    <Group gap={6} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          type="radio"
          name={name}
          size="md"
          checked={option.value === value}
          onChange={() => onChange(option.value)}
        >
          {dotted(option.label, option.count !== undefined && format.number(option.count))}
        </Chip>
      ))}
    </Group>
  );
}
