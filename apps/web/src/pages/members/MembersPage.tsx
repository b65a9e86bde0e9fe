import { Button, Text } from '@mantine/core';
import { useState, type ComponentProps } from 'react';
import { Plus, Users } from 'react-feather';
import { callRoute } from '../../api/callRoute';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { EmptyCard } from '../../components/EmptyCard';
import { ErrorAlert } from '../../components/ErrorAlert';
import { Loaded } from '../../components/Loaded';
import { PageHeader } from '../../components/PageHeader';
import { Paged } from '../../components/Pager';
import { RemoveDialog } from '../../components/RemoveDialog';
import { useText } from '../../i18n';
import { InviteDialog } from '../people/InviteDialog';
import { MemberDialog } from './MemberDialog';
import { MemberTable } from './MemberTable';

type Member = NonNullable<ComponentProps<typeof MemberDialog>['member']>;
type Task = { kind: 'invite' } | { kind: 'role'; member?: Member } | { kind: 'remove'; member: Member };

export default function MembersPage() {
  const t = useText();
  const params = { projectId: useProject().id };
  const members = useRouteQuery('listMembers', { params });
  const accounts = useRouteQuery('listAccounts', {});
  const [task, setTask] = useState<Task | null>(null);
  const close = () => setTask(null);
  const memberIds = new Set(members.data?.map((member) => member.userId));
  const candidates = (accounts.data ?? []).filter((account) => account.active && !memberIds.has(account.id));

  return (
    <>
      <PageHeader order={2} title={t('common.tab.members')} hint={t('members.hint')}>
        <Button variant="default" onClick={() => setTask({ kind: 'invite' })}>
          {t('people.invite')}
        </Button>
        <Button leftSection={<Plus size={16} aria-hidden />} onClick={() => setTask({ kind: 'role' })}>
          {t('members.add')}
        </Button>
      </PageHeader>
      {!members.error && <ErrorAlert error={accounts.error} onRetry={accounts.refetch} />}
      <Loaded query={members}>
        {(all) =>
          all.length === 0 ? (
            <EmptyCard icon={Users} title={t('members.none')} hint={t('members.noneHint')} />
          ) : (
            <Paged rows={all}>
              {(rows) => (
                <MemberTable
                  members={rows}
                  onEdit={(member) => setTask({ kind: 'role', member })}
                  onRemove={(member) => setTask({ kind: 'remove', member })}
                />
              )}
            </Paged>
          )
        }
      </Loaded>
      {task?.kind === 'invite' && (
        <InviteDialog
          onClose={(invited) =>
            setTask(
              invited
                ? { kind: 'role', member: { userId: invited.id, displayName: invited.displayName } }
                : null,
            )
          }
        />
      )}
      {task?.kind === 'role' && <MemberDialog member={task.member} candidates={candidates} onClose={close} />}
      {task?.kind === 'remove' && (
        <RemoveDialog
          name={task.member.displayName}
          remove={() => callRoute('removeMember', { params: { ...params, userId: task.member.userId } })}
          onClose={close}
        >
          <Text>{t('members.removeHint')}</Text>
        </RemoveDialog>
      )}
    </>
  );
}
