import type { Account } from '@progress/api';
import { foldText, searchMatcher } from '@progress/domain';
import { Button, Table } from '@mantine/core';
import { useState } from 'react';
import { UserPlus } from 'react-feather';
import { useRouteQuery } from '../../api/hooks';
import { Loaded } from '../../components/Loaded';
import { NoMatches } from '../../components/NoMatches';
import { PageHeader } from '../../components/PageHeader';
import { Paged } from '../../components/Pager';
import { ActionsHeading } from '../../components/RowActions';
import { SearchBox } from '../../components/SearchBox';
import { TableCard } from '../../components/TableCard';
import { useText } from '../../i18n';
import { AccountDialog } from './AccountDialog';
import { AccountRow } from './AccountRow';
import { InviteDialog } from './InviteDialog';
import { ResetDialog } from './ResetDialog';

type Task = { kind: 'invite' } | { kind: 'edit' | 'reset'; account: Account };

export default function PeoplePage() {
  const t = useText();
  const query = useRouteQuery('listAccounts', {});
  const [search, setSearch] = useState('');
  const [task, setTask] = useState<Task | null>(null);
  const close = () => setTask(null);
  const matches = searchMatcher(search);

  const table = (accounts: Account[]) => (
    <TableCard label={t('common.nav.people')} stacked>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{t('people.person')}</Table.Th>
          <Table.Th>{t('people.status')}</Table.Th>
          <ActionsHeading />
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {accounts.map((account) => (
          <AccountRow
            key={account.id}
            account={account}
            onEdit={() => setTask({ kind: 'edit', account })}
            onNewLink={() => setTask({ kind: 'reset', account })}
          />
        ))}
      </Table.Tbody>
    </TableCard>
  );

  return (
    <>
      <PageHeader title={t('common.nav.people')} hint={t('people.hint')}>
        <Button leftSection={<UserPlus size={16} aria-hidden />} onClick={() => setTask({ kind: 'invite' })}>
          {t('people.invite')}
        </Button>
      </PageHeader>
      <SearchBox
        label={t('people.search')}
        value={search}
        onChange={setSearch}
        w={{ base: '100%', xs: 320 }}
      />
      <Loaded query={query}>
        {(accounts) => {
          const found = accounts.filter(({ displayName, email }) =>
            matches(foldText(`${displayName} ${email}`)),
          );
          return found.length === 0 ? (
            <NoMatches />
          ) : (
            <Paged key={search} rows={found}>
              {table}
            </Paged>
          );
        }}
      </Loaded>
      {task?.kind === 'invite' && <InviteDialog onClose={close} />}
      {task?.kind === 'edit' && <AccountDialog account={task.account} onClose={close} />}
      {task?.kind === 'reset' && <ResetDialog account={task.account} onClose={close} />}
    </>
  );
}
