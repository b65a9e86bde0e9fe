import { Textarea } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';

interface Props {
  label: string;
  hint: string;
  /** Called at once, while `onCells` waits for typing to pause. */
  onEdit?: () => void;
  onCells: (cells: File | null) => void;
}

const PAUSE_MS = 400;

export function PastedCells({ label, hint, onEdit, onCells }: Props) {
  const settle = useDebouncedCallback(
    (text: string) => onCells(text.trim() ? new File([text], '') : null),
    PAUSE_MS,
  );
  return (
    <Textarea
      label={label}
      description={hint}
      rows={5}
      resize="vertical"
      wrap="off"
      spellCheck={false}
      onChange={({ currentTarget }) => {
        onEdit?.();
        settle(currentTarget.value);
      }}
    />
  );
}
