import { LIMITS } from '@progress/domain';
import { PillButton } from '@/components/shared/PillButton';
import { Sheet } from '@/components/shared/Sheet';
import { TextField } from '@/components/shared/TextField';
import { LockBanner } from '@/components/location/LockBanner';
import { useText } from '@/i18n/useText';
import type { LocalItem } from '@/repositories/budgetRepository';
import { enterInput, useDraftStore } from '@/store/draftStore';
import { useSiteStore } from '@/store/siteStore';

interface Props {
  sessionId: string;
  item: LocalItem;
  storedNote: string;
  onClose: () => void;
}

export function NoteSheet({ sessionId, item, storedNote, onClose }: Props) {
  const t = useText();
  const note = useDraftStore((draft) => draft.inputs[item.id]?.note) ?? storedNote;
  const saveFailed = useDraftStore((draft) => draft.saveFailed);
  const locked = useSiteStore((site) => site.lock !== null);
  return (
    <Sheet visible title={item.description} onClose={onClose}>
      <LockBanner />
      <TextField
        label={t('capture.note')}
        hint={t('capture.noteHint')}
        error={saveFailed ? t('capture.saveFailed') : null}
        value={note}
        multiline
        autoFocus
        readOnly={locked}
        maxLength={LIMITS.longText}
        onChangeText={(text) => enterInput(sessionId, item, { note: text })}
      />
      <PillButton label={t('camera.done')} onPress={onClose} />
    </Sheet>
  );
}
