import '@mantine/charts/styles.css';
import type { ExecutedDay } from '@progress/api';
import { toMajorUnits } from '@progress/domain';
import { AreaChart } from '@mantine/charts';
import { addDays, eachDayOfInterval, formatISO, parseISO } from 'date-fns';
import { useProject } from '../../app/context';
import { useFormat, useText } from '../../i18n';

const TICK = { fontSize: '0.8125rem', fill: 'currentColor' };

/** One point for every day, from the eve of the first approval, so that a pause shows as a flat stretch. */
function dailyTotals(days: ExecutedDay[]) {
  const [first, last] = [days.at(0), days.at(-1)];
  if (!first || !last) return [];
  const amounts = new Map(days.map(({ date, amount }) => [date, amount]));
  let toDate = 0;
  return eachDayOfInterval({ start: addDays(parseISO(first.date), -1), end: parseISO(last.date) }).map(
    (day) => {
      const date = formatISO(day, { representation: 'date' });
      toDate += amounts.get(date) ?? 0;
      return { date, toDate };
    },
  );
}

export default function ExecutedChart({ days, height }: { days: ExecutedDay[]; height: number }) {
  const t = useText();
  const format = useFormat();
  const { currency } = useProject();

  const compact = new Intl.NumberFormat(navigator.language, {
    notation: 'compact',
    maximumSignificantDigits: 3,
  });
  return (
    <AreaChart
      h={`${height}px`}
      data={dailyTotals(days).map(({ date, toDate }) => ({ day: format.date(date), toDate }))}
      mt="sm"
      dataKey="day"
      series={[{ name: 'toDate', label: t('ledger.toDate'), color: 'indigo.6' }]}
      curveType="linear"
      withDots={false}
      textColor="dimmed"
      gridColor="gray.3"
      valueFormatter={(amount) => format.money(amount, currency)}
      xAxisProps={{ tick: TICK, tickMargin: 8, minTickGap: 48 }}
      yAxisProps={{
        tick: TICK,
        tickMargin: 8,
        width: 'auto',
        tickFormatter: (amount: number) => compact.format(toMajorUnits(amount, currency)),
      }}
      areaChartProps={{ title: t('ledger.chart') }}
    />
  );
}
