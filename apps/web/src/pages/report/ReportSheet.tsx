import type { PeriodReport } from '@progress/api';
import { Alert, Card, Center, Pagination, Stack, Text } from '@mantine/core';
import { useMemo, useState } from 'react';
import { FileText, Printer } from 'react-feather';
import { EmptyCard } from '../../components/EmptyCard';
import type { Selection } from '../../components/filters/selection';
import { useText } from '../../i18n';
import classes from './report.module.css';
import { ReportHeading } from './ReportHeading';
import { pageOfRows, reportRows } from './reportRows';
import { ReportTable } from './ReportTable';
import { usePrinting } from './usePrinting';

const ROWS_PER_PAGE = 200;
/** About 300 sheets. Past it, paper gets the chapter totals alone. */
const PRINTED_LINES = 5_000;

interface Props {
  report: PeriodReport;
  selection: Selection;
  movedOnly: boolean;
}

export function ReportSheet({ report, selection, movedOnly }: Props) {
  const t = useText();
  const printing = usePrinting();
  const [wantedPage, setPage] = useState(1);
  const rows = useMemo(() => reportRows(report), [report]);
  if (rows.length === 0)
    return <EmptyCard icon={FileText} title={t('report.empty')} hint={t('report.emptyHint')} />;

  const pageCount = Math.ceil(rows.length / ROWS_PER_PAGE);
  const page = Math.min(wantedPage, pageCount);
  const tooLongToPrint = report.lines.length > PRINTED_LINES;
  const onPaper = () => (tooLongToPrint ? rows.filter(({ line }) => !line) : rows);
  return (
    <Card className={classes.sheet}>
      <Stack>
        <ReportHeading report={report} selection={selection} />
        {(movedOnly || selection.userId) && (
          <Text size="xs" c="dimmed">
            {movedOnly && t('report.movedOnlyNote')} {selection.userId && t('report.capturerNote')}
          </Text>
        )}
        {tooLongToPrint && (
          <Alert role="note" color="yellow" py="xs" icon={<Printer size={16} aria-hidden />}>
            {t('report.tooLongToPrint', { limit: PRINTED_LINES })}
          </Alert>
        )}
        {pageCount > 1 && (
          <Center component="nav" aria-label={t('report.pages')} className="no-print">
            <Pagination
              total={pageCount}
              value={page}
              onChange={setPage}
              radius="xl"
              getItemProps={(number) => ({ 'aria-label': t('report.page', { number }) })}
              getControlProps={(control) => ({
                'aria-label': t(control === 'next' ? 'report.nextPage' : 'report.previousPage'),
              })}
            />
          </Center>
        )}
        <ReportTable
          rows={printing ? onPaper() : pageOfRows(rows, page, ROWS_PER_PAGE)}
          totals={report.totals}
          currency={report.currency}
        />
        <div className={classes.signatures}>
          <span>{t('report.sign.prepared')}</span>
          <span>{t('report.sign.reviewed')}</span>
          <span>{t('report.sign.authorised')}</span>
        </div>
      </Stack>
    </Card>
  );
}
