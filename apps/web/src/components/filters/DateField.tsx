import { TextInput } from '@mantine/core';
import { useState } from 'react';

// A year being typed passes through 0002, 0020 and 0202.
const EARLIEST = '1900-01-01';

interface Props {
  label: string;
  /** A calendar date, or empty. */
  value: string;
  error?: string | false;
  onChange: (value: string) => void;
}

export function DateField({ value, onChange, ...input }: Props) {
  const [typed, setTyped] = useState({ text: value, over: value });
  if (typed.over !== value) setTyped({ text: value, over: value });
  return (
    <TextInput
      {...input}
      type="date"
      min={EARLIEST}
      max="9999-12-31"
      value={typed.text}
      onChange={({ currentTarget: { value: text } }) => {
        setTyped({ text, over: value });
        if (text === '' || text >= EARLIEST) onChange(text);
      }}
    />
  );
}
