import { Outlet } from 'react-router';
import { useUser } from './context';
import { NoSuchPage } from './NoSuchPage';

export function AdminOnly() {
  return useUser().isAdmin ? <Outlet /> : <NoSuchPage />;
}
