import type { BudgetPreview, FileItem } from '@progress/api';
import { useState } from 'react';

/** A preview's items with the user's changes of mode, which a new reading of the file sets aside. */
export function useChosenModes(preview: BudgetPreview | undefined) {
  const [edited, setEdited] = useState<{ of?: BudgetPreview; items?: FileItem[] }>({});
  const items = edited.of === preview ? edited.items : preview?.items;
  return [items, (changed: FileItem[]) => setEdited({ of: preview, items: changed })] as const;
}
