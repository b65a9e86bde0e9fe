import { ActionIcon, Group, Menu } from '@mantine/core';
import { LogOut, Settings, User } from 'react-feather';
import { Link, NavLink, useNavigate } from 'react-router';
import { useRouteMutation } from '../api/hooks';
import { switchUser } from '../api/signedIn';
import { ErrorAlert } from '../components/ErrorAlert';
import { useText } from '../i18n';
import { Brand } from './Brand';
import { useUser } from './context';
import classes from './TopBar.module.css';
import { useOwnProjects } from './useOwnProjects';

export function TopBar() {
  const t = useText();
  const user = useUser();
  const { reviews, captures } = useOwnProjects();
  const navigate = useNavigate();
  const signOut = useRouteMutation('signOut', {
    refresh: false,
    onSuccess: () => {
      switchUser(null);
      // Whoever signs in next starts from their projects, and not from this person's page.
      void navigate('/sign-in', { flushSync: true });
    },
  });

  return (
    <div className="no-print">
      <header className={classes.bar}>
        <Brand />
        <Group component="nav" aria-label={t('common.nav.main')} gap={4} className={classes.links}>
          <NavLink to="/" end className="pill-link">
            {t('common.nav.projects')}
          </NavLink>
          {(reviews || captures) && (
            <NavLink to="/review" className="pill-link">
              {t(reviews ? 'common.nav.review' : 'common.nav.ownSessions')}
            </NavLink>
          )}
          {user.isAdmin && (
            <NavLink to="/people" className="pill-link">
              {t('common.nav.people')}
            </NavLink>
          )}
        </Group>
        <Menu position="bottom-end" shadow="md" withInitialFocusPlaceholder={false}>
          <Menu.Target>
            <ActionIcon variant="white" size={40} ml="auto" aria-label={t('common.nav.account')}>
              <User size={18} aria-hidden />
            </ActionIcon>
          </Menu.Target>
          <Menu.Dropdown>
            <Menu.Label>{user.displayName}</Menu.Label>
            <Menu.Item component={Link} to="/account" leftSection={<Settings size={16} aria-hidden />}>
              {t('common.nav.account')}
            </Menu.Item>
            <Menu.Item leftSection={<LogOut size={16} aria-hidden />} onClick={() => signOut.mutate({})}>
              {t('common.signOut')}
            </Menu.Item>
          </Menu.Dropdown>
        </Menu>
      </header>
      <ErrorAlert error={signOut.error} />
    </div>
  );
}
