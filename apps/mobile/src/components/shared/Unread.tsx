import { View } from 'react-native';
import { useText } from '@/i18n/useText';
import { listPadding } from '@/theme/tokens';
import { EmptyCard } from './EmptyCard';
import { Loading } from './Loading';

/** Stands where stored data will be: while it is being read, or when it could not be. */
export function Unread({ failed }: { failed: boolean }) {
  const t = useText();
  if (!failed) return <Loading />;
  return (
    <View style={listPadding}>
      <EmptyCard
        icon="alert-circle"
        tone="danger"
        title={t('common.unreadable')}
        message={t('common.unreadableHint')}
      />
    </View>
  );
}
