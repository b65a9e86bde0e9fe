import pLimit from 'p-limit';
import { create } from 'zustand';
import type { LocalItem } from '@/repositories/budgetRepository';
import {
  leaveDraft,
  saveEntry,
  type DraftTools,
  type EntryInput,
  type EntryTarget,
} from '@/repositories/draftRepository';
import { activeAccount } from './accountStore';
import { photosSettled } from './photoIntakeStore';
import { editingFix } from './siteStore';

interface DraftState {
  /** What has been typed since the draft was opened, by item id. It stands over what the database last gave. */
  inputs: Record<string, EntryInput | undefined>;
  /** Some of it is not on disk. */
  saveFailed: boolean;
}

const UNTOUCHED: DraftState = { inputs: {}, saveFailed: false };
export const useDraftStore = create<DraftState>(() => UNTOUCHED);

/** By item id. A slider's steps replace one another here while an earlier one is being written. */
const unsaved = new Map<string, { tools: DraftTools; target: EntryTarget; input: EntryInput }>();
const inTurn = pLimit(1);

/** Writes whatever is not on disk yet, and says whether all of it now is. */
export function saveInputs(): Promise<boolean> {
  return inTurn(async () => {
    let saveFailed = false;
    try {
      for (const [itemId, change] of [...unsaved]) {
        await saveEntry(change.tools, change.target, change.input);
        if (unsaved.get(itemId) === change) unsaved.delete(itemId);
      }
    } catch {
      saveFailed = true;
    }
    if (saveFailed !== useDraftStore.getState().saveFailed) useDraftStore.setState({ saveFailed });
    return !saveFailed;
  });
}

/** Shows a change at once and saves it. Without a fix that allows editing it does nothing. */
export function enterInput(sessionId: string, item: LocalItem, input: EntryInput): void {
  const fix = editingFix();
  if (!fix) return;
  useDraftStore.setState(({ inputs }) => ({
    inputs: { ...inputs, [item.id]: { ...inputs[item.id], ...input } },
  }));
  unsaved.set(item.id, {
    tools: activeAccount(),
    target: { sessionId, item, fix },
    input: { ...unsaved.get(item.id)?.input, ...input },
  });
  void saveInputs();
}

/** After its entry is dropped, so that the field does not go on showing it. */
export function forgetInput(itemId: string): void {
  useDraftStore.setState(({ inputs }) => ({ inputs: { ...inputs, [itemId]: undefined } }));
}

let openSessionId: string | null = null;

/** Marks a draft as the one being edited, and gives the function that closes it. */
export function editDraft(tools: DraftTools, sessionId: string): () => void {
  openSessionId = sessionId;
  async function close() {
    openSessionId = null;
    useDraftStore.setState(UNTOUCHED);
    if (!(await saveInputs())) {
      // The user has agreed to leave these behind, and they must not turn up in the next draft.
      unsaved.clear();
      useDraftStore.setState({ saveFailed: false });
    }
    await photosSettled(sessionId);
    if (openSessionId !== sessionId) await leaveDraft(tools, sessionId);
  }
  // Tidying up can wait for the next visit.
  return () => void close().catch(() => undefined);
}
