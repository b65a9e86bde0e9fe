import type { BudgetItem, ItemEvent } from '@progress/api';
import { Card, Stack, ThemeIcon, Timeline } from '@mantine/core';
import { useState } from 'react';
import { Check, Clock, X } from 'react-feather';
import { useParams } from 'react-router';
import { useRouteQuery } from '../../api/hooks';
import { isRefusal } from '../../api/queryCache';
import { useProject } from '../../app/context';
import { NoSuchPage } from '../../app/NoSuchPage';
import { BudgetFigures } from '../../components/BudgetFigures';
import { EmptyCard } from '../../components/EmptyCard';
import { dotted } from '../../components/labels';
import { Loaded } from '../../components/Loaded';
import { PageHeader } from '../../components/PageHeader';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionCard } from '../../components/SectionCard';
import { EntryPhotoViewer } from '../../components/sessions/EntryPhotoViewer';
import { useFormat, useText } from '../../i18n';
import { BeforeAndAfter } from './BeforeAndAfter';
import classes from './itemHistory.module.css';
import { ItemStep } from './ItemStep';

const BULLETS = {
  sent: { Glyph: Clock, color: 'indigo' },
  approved: { Glyph: Check, color: 'green' },
  rejected: { Glyph: X, color: 'red' },
};

function ItemStanding({ item }: { item: BudgetItem }) {
  const t = useText();
  const format = useFormat();
  const { currency } = useProject();
  const terms =
    item.mode === 'units'
      ? t('progress.item.units', {
          approved: format.number(item.approvedValue),
          quantity: format.quantity(item.quantity, item.unit),
          price: format.unitPrice(item.unitPrice, currency),
        })
      : t(`terms.mode.${item.mode}`);
  return (
    <Card>
      <Stack gap="sm">
        <PageHeader
          order={2}
          title={item.description}
          hint={dotted(item.propertyCode, item.code, item.chapter, terms)}
        />
        <BudgetFigures totalBudget={item.amount} executedAmount={item.executedAmount} currency={currency} />
        <ProgressBar progress={item.approvedProgress} />
      </Stack>
    </Card>
  );
}

function Story({ events }: { events: ItemEvent[] }) {
  const t = useText();
  const project = useProject();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  if (events.length === 0)
    return <EmptyCard icon={Clock} title={t('progress.item.empty')} hint={t('progress.item.emptyHint')} />;
  return (
    <>
      <div className={classes.columns}>
        <BeforeAndAfter events={events} onOpenPhoto={setOpenPhotoId} />
        <SectionCard title={t('progress.item.history')}>
          <Timeline role="list" bulletSize={24} lineWidth={2} active={events.length} color="ink.2">
            {events.map((event) => {
              const { Glyph, color } = BULLETS[event.session.status];
              const bullet = (
                <ThemeIcon color={color} size={24} radius="xl">
                  <Glyph size={14} aria-hidden />
                </ThemeIcon>
              );
              return (
                <Timeline.Item key={event.entry.id} role="listitem" bullet={bullet}>
                  <ItemStep event={event} onOpenPhoto={setOpenPhotoId} />
                </Timeline.Item>
              );
            })}
          </Timeline>
        </SectionCard>
      </div>
      <EntryPhotoViewer
        project={project}
        entries={events.map(({ session, entry }) => ({ sessionId: session.id, entry }))}
        openId={openPhotoId}
        onOpen={setOpenPhotoId}
      />
    </>
  );
}

export default function ItemHistoryPage() {
  const { projectId = '', itemId = '' } = useParams();
  const item = useRouteQuery('getItem', { params: { projectId, itemId } });
  const history = useRouteQuery('getItemHistory', { params: { projectId, itemId } });
  if (isRefusal(item.error, 'not_found')) return <NoSuchPage />;
  return (
    <Loaded query={item}>
      {(found) => (
        <>
          <ItemStanding item={found} />
          <Loaded query={history}>{(events) => <Story events={events} />}</Loaded>
        </>
      )}
    </Loaded>
  );
}
