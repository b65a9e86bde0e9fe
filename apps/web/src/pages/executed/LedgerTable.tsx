import type { LedgerRow } from '@progress/api';
import { Anchor, Badge, Table, Text } from '@mantine/core';
import { Link } from 'react-router';
import { useProject } from '../../app/context';
import { dotted, itemAddress } from '../../components/labels';
import { TableCard } from '../../components/TableCard';
import { useFormat, useText } from '../../i18n';

const COLOURS = { approval: 'green', reversal: 'red', reallocation: 'yellow', adjustment: 'indigo' };

function Movement({ row }: { row: LedgerRow }) {
  const t = useText();
  const format = useFormat();
  const { id: projectId, currency, timeZone } = useProject();
  const when = format.dateTime(row.at, timeZone);
  const sign = row.value > 0 && row.mode !== 'binary' ? '+' : '';
  return (
    <Table.Tr style={{ verticalAlign: 'baseline' }}>
      <Table.Td className="row-name">
        <Anchor
          component={Link}
          to={itemAddress(projectId, row.itemId)}
          c="ink"
          size="sm"
          fw={600}
          lineClamp={2}
        >
          {row.description}
        </Anchor>
        <Text size="xs" c="dimmed">
          {dotted(row.propertyCode, row.code, row.chapter)}
        </Text>
      </Table.Td>
      <Table.Td className="figure">
        <Text size="sm" fw={600} c={row.amount < 0 ? 'red' : undefined}>
          {format.moneyChange(row.amount, currency)}
        </Text>
        <Text size="xs" c="dimmed">
          {row.value !== 0 && sign + format.itemValue(row, row.value)}
        </Text>
      </Table.Td>
      <Table.Td data-label={t('ledger.movement')} pl={{ sm: 'xl' }} w={{ sm: 280 }}>
        <Badge color={COLOURS[row.kind]}>{t(`ledger.kind.${row.kind}`)}</Badge>
        <Text size="xs" c="dimmed" lineClamp={3}>
          {row.note}
        </Text>
      </Table.Td>
      <Table.Td data-label={t('ledger.recorded')}>
        <Text size="sm" miw={{ sm: 'max-content' }}>
          {when}
        </Text>
        <Text size="xs" c="dimmed">
          {row.actorName}
        </Text>
      </Table.Td>
      <Table.Td data-label={t('ledger.session')}>
        {row.sessionId ? (
          <Anchor component={Link} to={`/sessions/${row.sessionId}`} size="sm" fw={600}>
            {t('ledger.sessionOf', { name: row.capturerName })}
          </Anchor>
        ) : (
          row.capturerName
        )}
      </Table.Td>
    </Table.Tr>
  );
}

export function LedgerTable({ rows }: { rows: LedgerRow[] }) {
  const t = useText();
  return (
    <TableCard stacked label={t('ledger.title')} minWidth={820}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{t('terms.item')}</Table.Th>
          <Table.Th className="figure">{t('terms.executed')}</Table.Th>
          <Table.Th pl="xl">{t('ledger.movement')}</Table.Th>
          <Table.Th>{t('ledger.recorded')}</Table.Th>
          <Table.Th miw={180}>{t('ledger.session')}</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row) => (
          <Movement key={row.id} row={row} />
        ))}
      </Table.Tbody>
    </TableCard>
  );
}
