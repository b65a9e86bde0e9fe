import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoThumb } from '@/components/photos/PhotoThumb';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { AppText } from '@/components/shared/AppText';
import type { LocalApprovedPhoto } from '@/db/schema';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { TIGHT_TEXT_SCALE } from '@/theme/tokens';

export function LastApprovedPhoto({ photo, onDark }: { photo: LocalApprovedPhoto; onDark?: boolean }) {
  const t = useText();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const title = t('camera.lastApproved');
  return (
    <View style={styles.photo}>
      <PhotoThumb photo={photo} size={52} label={title} onPress={() => setOpen(true)} />
      <AppText
        variant="caption"
        tone={onDark ? 'inverse' : 'muted'}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        aria-hidden
      >
        {t('camera.before')}
      </AppText>
      {open && (
        <PhotoViewer
          photos={[
            {
              ...photo,
              title,
              caption: `${format.date(photo.takenAt)} · ${format.percent(photo.progressAfter)}`,
            },
          ]}
          index={0}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ photo: { alignItems: 'center' } });
