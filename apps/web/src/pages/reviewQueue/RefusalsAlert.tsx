import { Alert, Anchor, List } from '@mantine/core';
import { AlertCircle } from 'react-feather';
import { Link, useLocation } from 'react-router';
import { bringIntoView } from '../../components/bringIntoView';
import { dotted } from '../../components/labels';
import { sessionTitle } from '../../components/sessions/sessionFacts';
import { useText } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import type { Refusal } from './useBulkApproval';

export function RefusalsAlert({ refusals, onClose }: { refusals: Refusal[]; onClose: () => void }) {
  const t = useText();
  const { search } = useLocation();
  if (refusals.length === 0) return null;
  return (
    <Alert
      color="red"
      icon={<AlertCircle size={18} aria-hidden />}
      title={t('review.bulk.refused', { count: refusals.length })}
      withCloseButton
      closeButtonLabel={t('common.close')}
      onClose={onClose}
      ref={bringIntoView}
    >
      <List size="sm" spacing={4}>
        {refusals.map(({ session, error }) => (
          <List.Item key={session.id}>
            <Anchor component={Link} to={`/sessions/${session.id}${search}`} inherit underline="always">
              {dotted(sessionTitle(session), session.userName)}
            </Anchor>
            : {describeError(error, t).message}
          </List.Item>
        ))}
      </List>
    </Alert>
  );
}
