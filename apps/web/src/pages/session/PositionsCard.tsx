import type { Project, StoredSession } from '@progress/api';
import { Group, Text } from '@mantine/core';
import { memo } from 'react';
import { SiteMark, type MarkKind } from '../../components/SiteMark';
import { dotted } from '../../components/labels';
import { SectionCard } from '../../components/SectionCard';
import { describePosition, type ShownPosition } from '../../components/sessions/describePosition';
import { SiteDrawing, type SiteMarker } from '../../components/SiteDrawing';
import { useFormat, useText } from '../../i18n';

const KINDS = ['start', 'entry', 'photo'] as const;

/** Draws nothing for someone who may not see positions. */
export const PositionsCard = memo(function PositionsCard({
  session,
  project,
}: {
  session: StoredSession;
  project: Project;
}) {
  const t = useText();
  const format = useFormat();
  const start = { lat: session.startLat, lng: session.startLng, accuracyM: session.startAccuracyM };
  const startText = describePosition(project, start, t, format);
  if (!startText) return null;

  function marker(kind: MarkKind, { lat, lng, accuracyM }: ShownPosition, name?: string): SiteMarker[] {
    if (lat === null || lng === null) return [];
    return [
      {
        lat,
        lng,
        accuracyM: accuracyM ?? undefined,
        kind,
        label: dotted(t(`review.position.of.${kind}`), name),
      },
    ];
  }
  const markers = [
    ...session.entries.flatMap((entry) =>
      entry.photos.flatMap((photo) => marker('photo', photo, entry.description)),
    ),
    ...session.entries.flatMap((entry) => marker('entry', entry, entry.description)),
    ...marker('start', start),
  ];

  return (
    <SectionCard title={t('review.position.title')}>
      <SiteDrawing fence={project} markers={markers} height={220} />
      <Group gap="md">
        {KINDS.map((kind) => (
          <Group key={kind} gap={6}>
            <svg viewBox="-12 -12 24 24" width={20} aria-hidden>
              <SiteMark kind={kind} />
            </svg>
            <Text size="xs">{t(`review.position.of.${kind}`)}</Text>
          </Group>
        ))}
      </Group>
      <Text size="xs" c="dimmed">
        {t('review.position.of.start')}: {startText}.{' '}
        {t('review.position.allowed', { distance: format.distance(project.geofenceRadiusM) })}
      </Text>
    </SectionCard>
  );
});
