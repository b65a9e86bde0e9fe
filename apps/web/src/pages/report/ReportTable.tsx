import type { ReportFigures, ReportLine } from '@progress/api';
import { Link } from 'react-router';
import { useProject } from '../../app/context';
import { dotted, itemAddress } from '../../components/labels';
import { useFormat, useText } from '../../i18n';
import classes from './report.module.css';
import { FIGURES, type ReportRow } from './reportRows';

interface Props {
  rows: ReportRow[];
  totals: ReportFigures;
  currency: string;
}

/** Plain elements, since printing draws thousands of rows at once. */
export function ReportTable({ rows, totals, currency }: Props) {
  const t = useText();
  const format = useFormat();
  const project = useProject();

  const labels: Record<string, string> = Object.fromEntries([
    ['unitPrice', t('terms.unitPrice')],
    ...FIGURES.map((figure) => [figure, t(`report.figure.${figure}`)] as const),
  ]);

  const totalsRow = (key: string, name: string, figures: ReportFigures, className?: string) => (
    <tr key={key} className={className}>
      <th scope="row" className="row-name">
        {name}
      </th>
      <td />
      {FIGURES.map((figure) => (
        <td key={figure} data-figure={figure} data-label={labels[figure]}>
          {format.money(figures[figure], currency)}
        </td>
      ))}
    </tr>
  );
  const lineRow = (key: number, line: ReportLine) => (
    <tr key={key}>
      <th scope="row" className="row-name">
        <Link to={itemAddress(project.id, line.itemId)}>{line.description}</Link>
        <small>{dotted(line.propertyCode, line.code)}</small>
      </th>
      <td data-label={labels.unitPrice}>{format.unitPrice(line.unitPrice, currency)}</td>
      {FIGURES.map((figure) => (
        <td key={figure} data-figure={figure} data-label={labels[figure]}>
          {format.money(line[figure], currency)}
          <small>
            {line.mode === 'binary'
              ? format.number(line.quantities[figure])
              : format.itemValue(line, line.quantities[figure])}
          </small>
        </td>
      ))}
    </tr>
  );

  return (
    <div role="group" aria-label={t('report.title')} tabIndex={0} className={classes.scroller}>
      <table aria-label={t('report.title')} className={`${classes.table} stacked`}>
        <thead>
          <tr>
            <th scope="col">{t('terms.item')}</th>
            <th scope="col">{labels.unitPrice}</th>
            {FIGURES.map((figure) => (
              <th key={figure} scope="col" data-figure={figure}>
                {labels[figure]}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map(({ chapter, line }, index) =>
            line
              ? lineRow(index, line)
              : totalsRow(
                  `chapter ${chapter.chapter}`,
                  chapter.chapter || t('terms.noChapter'),
                  chapter,
                  classes.chapter,
                ),
          )}
        </tbody>
        <tfoot>{totalsRow('total', t('report.total'), totals)}</tfoot>
      </table>
    </div>
  );
}
