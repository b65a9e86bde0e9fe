import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSiteWatch } from '@/hooks/useSiteWatch';
import { useText } from '@/i18n/useText';
import { readCameraSubject } from '@/repositories/captureRepository';
import { colors } from '@/theme/tokens';
import type { ScreenProps } from '@/types/routes';

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const t = useText();
  const { sessionId, itemId } = route.params;
  const { data: subject, failed } = useLocalQuery(
    ['entries', 'projects'],
    readCameraSubject,
    sessionId,
    itemId,
  );
  useSiteWatch(subject?.project);
  const close = () => navigation.isFocused() && navigation.goBack();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      {subject && (
        <Viewfinder
          target={{ sessionId, item: subject.item, fence: subject.project }}
          photos={subject.photos}
          lastApproved={subject.lastApproved}
          onDone={close}
        />
      )}
      {(subject === null || failed) && (
        <EmptyCard
          icon="camera-off"
          title={failed ? t('camera.missing') : t('capture.outdated.item_removed')}
          action={{ label: t('common.back'), onPress: close }}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.ink },
});
