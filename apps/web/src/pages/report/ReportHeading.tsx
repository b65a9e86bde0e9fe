import { GENERAL_WORKS, type PeriodReport } from '@progress/api';
import { propertyKind } from '@progress/domain';
import { Group, Text, Title } from '@mantine/core';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { Figure } from '../../components/Figure';
import type { Selection } from '../../components/filters/selection';
import { dotted } from '../../components/labels';
import { useFormat, useText } from '../../i18n';
import classes from './report.module.css';

/** Says what the figures cover, since paper shows no filters. */
export function ReportHeading({ report, selection }: { report: PeriodReport; selection: Selection }) {
  const t = useText();
  const format = useFormat();
  const project = useProject();
  const { propertyId, userId } = selection;
  const params = { projectId: project.id };
  const properties = useRouteQuery('listProperties', { params }, { enabled: Boolean(propertyId) });
  const capturers = useRouteQuery('listCapturers', { params }, { enabled: Boolean(userId) });
  const property = properties.data?.find(({ id }) => id === propertyId);
  const capturer = capturers.data?.find(({ id }) => id === userId);
  const from = report.from ? format.date(report.from) : t('report.start');
  const to = format.date(report.to ?? new Date().toISOString(), report.timeZone);
  return (
    <Group justify="space-between" align="flex-end">
      <div>
        <div className={classes.paperOnly}>
          <Title order={2}>{dotted(t('report.title'), project.name)}</Title>
          <Text size="sm">{project.address}</Text>
        </div>
        <Title order={3}>
          {from} – {to}
        </Title>
        <Text size="sm" c="dimmed">
          {dotted(
            property && `${t(`terms.property.${propertyKind(project.type)}`)} ${property.code}`,
            propertyId === GENERAL_WORKS && t('terms.generalWorks'),
            capturer && `${t('review.capturedBy')} ${capturer.displayName}`,
            t('terms.itemCount', { count: report.lines.length }),
            report.currency,
            report.timeZone,
          )}
        </Text>
      </div>
      <Figure label={t('report.periodTotal')} large>
        {format.money(report.totals.period, report.currency)}
      </Figure>
    </Group>
  );
}
