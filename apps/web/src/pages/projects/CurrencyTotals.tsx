import type { Project } from '@progress/api';
import { budgetProgress } from '@progress/domain';
import { Table, Title } from '@mantine/core';
import { ProgressBar } from '../../components/ProgressBar';
import { TableCard } from '../../components/TableCard';
import { useFormat, useText } from '../../i18n';
import { totalsByCurrency } from './totalsByCurrency';

export function CurrencyTotals({ projects }: { projects: Project[] }) {
  const t = useText();
  const format = useFormat();
  return (
    <>
      <Title order={2} mt="sm">
        {t('projects.totals')}
      </Title>
      <TableCard stacked label={t('projects.totals')}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>{t('projects.currency')}</Table.Th>
            <Table.Th className="figure">{t('common.nav.projects')}</Table.Th>
            <Table.Th className="figure">{t('terms.budget')}</Table.Th>
            <Table.Th className="figure">{t('terms.executed')}</Table.Th>
            <Table.Th w="25%">{t('terms.progress')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {totalsByCurrency(projects).map(({ currency, count, totalBudget, executedAmount }) => (
            <Table.Tr key={currency}>
              <Table.Th scope="row">{currency}</Table.Th>
              <Table.Td data-label={t('common.nav.projects')} className="figure">
                {format.number(count)}
              </Table.Td>
              <Table.Td data-label={t('terms.budget')} className="figure">
                {format.money(totalBudget, currency)}
              </Table.Td>
              <Table.Td data-label={t('terms.executed')} className="figure">
                {format.money(executedAmount, currency)}
              </Table.Td>
              <Table.Td data-label={t('terms.progress')}>
                <ProgressBar progress={budgetProgress(executedAmount, totalBudget)} />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </TableCard>
    </>
  );
}
