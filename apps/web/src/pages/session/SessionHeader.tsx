import type { Project, StoredSession } from '@progress/api';
import { may } from '@progress/domain';
import { Button, Group } from '@mantine/core';
import { ArrowLeft, ArrowRight } from 'react-feather';
import { Link, useLocation } from 'react-router';
import { dotted } from '../../components/labels';
import { PageHeader } from '../../components/PageHeader';
import { sessionTitle } from '../../components/sessions/sessionFacts';
import { useFormat, useText } from '../../i18n';
import { useNextSessionAddress } from './useNextSessionAddress';

export function SessionHeader({ session, project }: { session: StoredSession; project: Project }) {
  const t = useText();
  const format = useFormat();
  const { search } = useLocation();
  const next = useNextSessionAddress(session);
  const back = may(project, 'seePending')
    ? {
        to: `/review${search}`,
        label: t(may(project, 'review') ? 'review.queue.title' : 'common.nav.ownSessions'),
      }
    : { to: `/projects/${project.id}`, label: t('common.tab.overview') };
  return (
    <>
      <Group justify="space-between" className="no-print">
        <Button
          component={Link}
          to={back.to}
          variant="white"
          leftSection={<ArrowLeft size={16} aria-hidden />}
        >
          {back.label}
        </Button>
        {next && session.status === 'sent' && (
          <Button
            component={Link}
            to={next}
            variant="white"
            rightSection={<ArrowRight size={16} aria-hidden />}
          >
            {t('review.decide.skip')}
          </Button>
        )}
      </Group>
      <PageHeader
        title={dotted(
          sessionTitle(session),
          project.propertyCount > 0 && !session.propertyId && t('terms.generalWorks'),
        )}
        hint={dotted(
          session.userName,
          format.date(session.startedAt, project.timeZone),
          t('terms.itemCount', { count: session.entryCount }),
          t('review.photo.count', { count: session.photoCount }),
        )}
      />
    </>
  );
}
