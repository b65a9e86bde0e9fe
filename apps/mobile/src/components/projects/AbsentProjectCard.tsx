import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { PillButton } from '@/components/shared/PillButton';
import { SessionStatusPill } from '@/components/shared/SessionStatusPill';
import type { LocalProject, LocalSession } from '@/db/schema';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { useDownloadStore } from '@/store/downloadStore';
import { removeFromPhone } from '@/store/storageActions';
import { pressedLook, spacing, TOUCH_TARGET } from '@/theme/tokens';

/** A project whose download was removed or whose access ended, with the unsent work that outlives it. */
export function AbsentProjectCard({ project, unsent }: { project: LocalProject; unsent: LocalSession[] }) {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const download = useDownloadStore((state) => state.download);
  const removed = project.availability === 'removed';

  function downloadAgain() {
    void download(project.id);
    navigation.navigate('DownloadProjects');
  }

  return (
    <ListCard
      icon={removed ? 'cloud-off' : 'lock'}
      tone="neutral"
      title={project.name}
      details={[removed ? t('myProjects.removed') : t('myProjects.accessEnded')]}
    >
      {unsent.length > 0 && <AppText tone="muted">{t('myProjects.keptWork')}</AppText>}
      {unsent.map(({ id, propertyCode, startedAt, status }) => (
        <Pressable
          key={id}
          role="button"
          onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
          style={({ pressed }) => [styles.row, pressed && pressedLook]}
        >
          <AppText variant="title" style={styles.name}>
            {propertyCode ?? format.date(startedAt)}
          </AppText>
          <View>
            <SessionStatusPill status={status} />
          </View>
          <Icon name="chevron-right" />
        </Pressable>
      ))}
      {removed && (
        <PillButton compact kind="secondary" label={t('myProjects.downloadAgain')} onPress={downloadAgain} />
      )}
      {!removed && unsent.length === 0 && (
        <PillButton
          compact
          kind="secondary"
          label={t('myProjects.dismiss')}
          onPress={() => void removeFromPhone(project.id)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
