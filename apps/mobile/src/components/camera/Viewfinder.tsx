import { LIMITS } from '@progress/domain';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LockBanner } from '@/components/location/LockBanner';
import { AppText } from '@/components/shared/AppText';
import { PillButton } from '@/components/shared/PillButton';
import { RoundButton } from '@/components/shared/RoundButton';
import type { LocalApprovedPhoto, LocalPhoto } from '@/db/schema';
import { usePhotoIntake } from '@/hooks/usePhotoIntake';
import { useText } from '@/i18n/useText';
import { takePicture } from '@/services/camera/takePicture';
import { showNotice } from '@/store/feedbackStore';
import { takeInPhoto, type PhotoTarget } from '@/store/photoActions';
import { spacing, TIGHT_TEXT_SCALE } from '@/theme/tokens';
import { CameraUnavailableCard } from './CameraUnavailableCard';
import { EntryPhotos } from './EntryPhotos';
import { LastApprovedPhoto } from './LastApprovedPhoto';
import { PhotoNotices } from './PhotoNotices';
import { ShutterButton } from './ShutterButton';
import { useCameraAccess } from './useCameraAccess';

interface Props {
  target: PhotoTarget;
  photos: readonly LocalPhoto[];
  lastApproved: LocalApprovedPhoto | undefined;
  onDone: () => void;
}

export function Viewfinder({ target, photos, lastApproved, onDone }: Props) {
  const t = useText();
  const camera = useRef<CameraView>(null);
  const access = useCameraAccess();
  const [phase, setPhase] = useState<'starting' | 'ready' | 'shooting' | 'missing'>('starting');
  const [lit, setLit] = useState(false);
  const { underWay, room, openGallery } = usePhotoIntake(target, photos.length);
  const unavailable = access === 'denied' ? access : phase === 'missing' && phase;
  const limit = LIMITS.photosPerEntry;

  async function shoot() {
    if (!camera.current) return;
    setPhase('shooting');
    try {
      void takeInPhoto(target, await takePicture(camera.current), 'camera');
    } catch {
      showNotice(t('camera.shotFailed'));
    }
    setPhase('ready');
  }

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.side}>
          <AppText
            variant="title"
            tone="inverse"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          >
            {target.item.description}
          </AppText>
          <AppText
            variant="caption"
            tone="inverse"
            aria-live="polite"
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          >
            {t('camera.count', { taken: Math.min(limit - room, limit), limit })}
          </AppText>
        </View>
        {!unavailable && (
          <RoundButton
            icon={lit ? 'zap' : 'zap-off'}
            kind={lit ? 'light' : 'dark'}
            label={lit ? t('camera.lightOff') : t('camera.lightOn')}
            onPress={() => setLit(!lit)}
          />
        )}
      </View>
      <View style={styles.stage}>
        {access === 'granted' && !unavailable && (
          <CameraView
            ref={camera}
            facing="back"
            enableTorch={lit}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setPhase((now) => (now === 'starting' ? 'ready' : now))}
            onMountError={() => setPhase('missing')}
            style={StyleSheet.absoluteFill}
          />
        )}
        <ScrollView contentContainerStyle={styles.overlay}>
          <LockBanner />
          <PhotoNotices sessionId={target.sessionId} />
          {unavailable && <CameraUnavailableCard reason={unavailable} onGallery={openGallery} />}
          <View style={styles.strip}>
            <EntryPhotos
              title={target.item.description}
              fence={target.fence}
              photos={photos}
              underWay={underWay}
            />
          </View>
        </ScrollView>
      </View>
      <View style={styles.bar}>
        <View style={[styles.side, styles.start]}>
          {lastApproved && <LastApprovedPhoto photo={lastApproved} onDark />}
        </View>
        <ShutterButton disabled={phase !== 'ready' || room <= 0} onPress={() => void shoot()} />
        <View style={[styles.side, styles.end]}>
          <PillButton
            compact
            kind="secondary"
            label={t('camera.done')}
            disabled={phase === 'shooting'}
            onPress={onDone}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  side: { flex: 1 },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  stage: { flex: 1, overflow: 'hidden' },
  overlay: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  strip: { marginTop: 'auto' },
});
