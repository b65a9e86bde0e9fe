import { useNavigation } from '@react-navigation/native';
import { placeTitle } from '@/components/project/placeTitle';
import { contentsText } from '@/components/sessionDetail/contentsText';
import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListCard } from '@/components/shared/ListCard';
import { SessionStatusPill, STATUS_LOOKS } from '@/components/shared/SessionStatusPill';
import type { LocalProject } from '@/db/schema';
import { problemText } from '@/i18n/problemText';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { SessionListing } from '@/repositories/sessionRepository';
import type { Problem } from '@/types/problem';

interface Props {
  session: SessionListing;
  project: LocalProject;
  problem: Problem | null;
}

export function SentSessionCard({ session, project, problem }: Props) {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <ListCard
      {...STATUS_LOOKS[session.status]}
      title={placeTitle(t, { session, project }) ?? project.name}
      trailing={<SessionStatusPill status={session.status} />}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    >
      <DetailRow
        label={contentsText(t, session)}
        value={format.money(session.sentAmount, project.currency)}
      />
      {problem && <AppText tone="warning">{problemText(t, problem)}</AppText>}
    </ListCard>
  );
}
