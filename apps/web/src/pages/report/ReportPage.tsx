import { Button, Card, Checkbox, Group, Stack } from '@mantine/core';
import { Printer } from 'react-feather';
import { routeAddress } from '../../api/callRoute';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { ChoicePills } from '../../components/ChoicePills';
import { DownloadButton } from '../../components/DownloadButton';
import { isBackwards, SELECTION_FILTERS, selectionQuery } from '../../components/filters/selection';
import { SelectionFields } from '../../components/filters/SelectionFields';
import { useAddressFilters } from '../../components/filters/useAddressFilters';
import { Loaded } from '../../components/Loaded';
import { PageHeader } from '../../components/PageHeader';
import { useLanguage, useText } from '../../i18n';
import { presetPeriods, PRESETS } from './periods';
import { PhotoAnnex, useAnnexPhotos } from './PhotoAnnex';
import { ReportSheet } from './ReportSheet';

/** Above this many items the report opens on the lines that moved, which is what gets paid. */
const SHORT_BUDGET = 1_000;

/** A photo that is still on its way would print as a gap. */
async function printWithPhotos() {
  await Promise.allSettled([...document.images].map((image) => image.decode()));
  window.print();
}

export default function ReportPage() {
  const t = useText();
  const language = useLanguage();
  const project = useProject();
  const [filters, changeFilters] = useAddressFilters([...SELECTION_FILTERS, 'movedOnly', 'annex']);
  const presets = presetPeriods(project.timeZone);
  const period = { from: filters.from ?? presets.thisMonth.from, to: filters.to ?? presets.thisMonth.to };
  const selection = selectionQuery({ ...filters, ...period });
  const valid = !isBackwards(selection);
  const movedOnly = filters.movedOnly ? filters.movedOnly === 'true' : project.itemCount > SHORT_BUDGET;
  const withAnnex = filters.annex === 'true';

  const params = { projectId: project.id };
  const query = { ...selection, movedOnly: movedOnly ? 'true' : 'false' } as const;
  const report = useRouteQuery('getReport', { params, query }, { enabled: valid });
  const annex = useAnnexPhotos(selection, valid && withAnnex);
  const workbook = routeAddress('getReport', { params, query: { ...query, format: 'xlsx', language } });

  return (
    <>
      <Stack className="no-print">
        <PageHeader order={2} title={t('report.title')} hint={t('report.hint', { zone: project.timeZone })}>
          {valid && (
            <>
              <Button
                variant="default"
                leftSection={<Printer size={16} aria-hidden />}
                disabled={!report.data || (withAnnex && annex.isFetching)}
                onClick={() => void printWithPhotos()}
              >
                {t('report.print')}
              </Button>
              <DownloadButton address={workbook} variant="filled" label={t('report.download')} />
            </>
          )}
        </PageHeader>
        <Card>
          <Stack gap="sm">
            <ChoicePills
              label={t('report.period')}
              options={PRESETS.map((value) => ({ value, label: t(`report.preset.${value}`) }))}
              value={PRESETS.find(
                (name) => presets[name].from === period.from && presets[name].to === period.to,
              )}
              onChange={(name) => changeFilters(presets[name])}
            />
            <SelectionFields project={project} selection={selection} onChange={changeFilters} withCapturer />
            <Group mt={4}>
              <Checkbox
                label={t('report.movedOnly')}
                checked={movedOnly}
                onChange={() => changeFilters({ movedOnly: String(!movedOnly) })}
              />
              <Checkbox
                label={t('report.withAnnex')}
                checked={withAnnex}
                onChange={() => changeFilters({ annex: withAnnex ? null : 'true' })}
              />
            </Group>
          </Stack>
        </Card>
      </Stack>
      {valid && (
        <Loaded query={report}>
          {(loaded) => (
            <ReportSheet key={workbook} report={loaded} selection={selection} movedOnly={movedOnly} />
          )}
        </Loaded>
      )}
      {valid && withAnnex && <PhotoAnnex query={annex} />}
    </>
  );
}
