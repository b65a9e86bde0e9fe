import { TextInput, type TextInputProps } from '@mantine/core';
import { Search } from 'react-feather';

interface Props extends Omit<TextInputProps, 'onChange'> {
  label: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, onChange, ...input }: Props) {
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={16} aria-hidden />}
      maxLength={200}
      onChange={(event) => onChange(event.currentTarget.value)}
      {...input}
    />
  );
}
