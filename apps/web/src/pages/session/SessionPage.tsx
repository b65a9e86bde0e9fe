import { useParams } from 'react-router';
import { useRouteQuery } from '../../api/hooks';
import { isRefusal } from '../../api/queryCache';
import { NoSuchPage } from '../../app/NoSuchPage';
import { Loaded } from '../../components/Loaded';
import { SessionView } from './SessionView';

export default function SessionPage() {
  const { sessionId = '' } = useParams();
  const sessionQuery = useRouteQuery('getSession', { params: { sessionId } });
  const projectId = sessionQuery.data?.projectId ?? '';
  const projectQuery = useRouteQuery('getProject', { params: { projectId } }, { enabled: projectId !== '' });
  if (isRefusal(sessionQuery.error, 'not_found') || isRefusal(sessionQuery.error, 'invalid_request'))
    return <NoSuchPage />;
  return (
    <Loaded query={sessionQuery}>
      {(session) => (
        <Loaded query={projectQuery}>
          {(project) => <SessionView key={session.id} session={session} project={project} />}
        </Loaded>
      )}
    </Loaded>
  );
}
