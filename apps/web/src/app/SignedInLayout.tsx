import { Container, Stack } from '@mantine/core';
import { Navigate, Outlet, ScrollRestoration, useLocation } from 'react-router';
import { useSignedInQuery } from '../api/signedIn';
import { ErrorAlert } from '../components/ErrorAlert';
import { Waiting } from '../components/Loaded';
import { PublicCard } from './PublicCard';
import { UserContext } from './context';
import { TopBar } from './TopBar';

export function SignedInLayout() {
  const signedIn = useSignedInQuery();
  const { pathname, search } = useLocation();
  if (signedIn.data === null) return <Navigate to="/sign-in" replace state={{ from: pathname + search }} />;
  if (signedIn.data === undefined) {
    if (!signedIn.error) return <Waiting />;
    return (
      <PublicCard>
        <ErrorAlert error={signedIn.error} onRetry={signedIn.refetch} />
      </PublicCard>
    );
  }
  return (
    <UserContext value={signedIn.data}>
      <Container size={1280} pb={64}>
        <TopBar />
        <Stack component="main">
          <Outlet />
        </Stack>
      </Container>
      {/* Every freshly typed address has the key "default". */}
      <ScrollRestoration getKey={({ key }) => key + pathname} />
    </UserContext>
  );
}
