import { Alert, Card, Stack, Text, Title } from '@mantine/core';
import { useEffect } from 'react';
import { useRoutePages } from '../../api/hooks';
import { useProject } from '../../app/context';
import type { Selection } from '../../components/filters/selection';
import { dotted } from '../../components/labels';
import { Loaded } from '../../components/Loaded';
import { photoAddress, titled } from '../../components/photos/shownPhoto';
import { ShowMore } from '../../components/ShowMore';
import { useFormat, useText } from '../../i18n';
import classes from './report.module.css';

const LOADED_UNASKED = 240;

/** The photos approved in the period. Pages load by themselves up to a size that a browser prints with ease. */
export function useAnnexPhotos(selection: Selection, enabled: boolean) {
  const { id: projectId } = useProject();
  const query = useRoutePages('listTimeline', { params: { projectId }, query: selection }, { enabled });
  const { data = [], hasNextPage, isFetching, isError, fetchNextPage } = query;
  const wantsMore = enabled && hasNextPage && !isFetching && !isError && data.length < LOADED_UNASKED;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, data.length, fetchNextPage]);
  return query;
}

export function PhotoAnnex({ query }: { query: ReturnType<typeof useAnnexPhotos> }) {
  const t = useText();
  const format = useFormat();
  const { timeZone } = useProject();
  return (
    <Card component="section" aria-label={t('report.annex')} className={`${classes.sheet} ${classes.annex}`}>
      <Stack>
        <Title order={2}>{t('report.annex')}</Title>
        <Loaded query={query}>
          {(photos) => (
            <>
              {photos.length === 0 && <Text c="dimmed">{t('report.annexEmpty')}</Text>}
              {query.hasNextPage && !query.isFetching && (
                <Alert color="yellow">{t('report.annexPartial', { count: photos.length })}</Alert>
              )}
              <div className={classes.photos}>
                {photos.toReversed().map((photo) => (
                  <figure key={photo.id}>
                    <img
                      src={photoAddress(photo, 'preview')}
                      alt={t('review.photo.of', { title: titled(photo).title })}
                    />
                    <figcaption>
                      <Text inherit fw={600} lineClamp={2}>
                        {titled(photo).title}
                      </Text>
                      {dotted(format.dateTime(photo.takenAt, timeZone), format.percent(photo.progressAfter))}
                    </figcaption>
                  </figure>
                ))}
              </div>
            </>
          )}
        </Loaded>
        <ShowMore query={query} />
      </Stack>
    </Card>
  );
}
