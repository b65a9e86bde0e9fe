import { FIX_WAIT_MS, isPrecise, type LatLng } from '@progress/domain';
import { Button, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Crosshair } from 'react-feather';
import { useFormat, useText } from '../../i18n';

const locate = () =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: true,
      timeout: FIX_WAIT_MS,
    }),
  );

export function MyPositionButton({ onPosition }: { onPosition: (position: LatLng) => void }) {
  const t = useText();
  const format = useFormat();
  const search = useMutation({
    mutationFn: locate,
    onSuccess: ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude }),
  });
  const accuracyM = search.data?.coords.accuracy;
  return (
    <div>
      <Button
        variant="default"
        leftSection={<Crosshair size={16} aria-hidden />}
        loading={search.isPending}
        onClick={() => search.mutate()}
      >
        {t('site.useMyPosition')}
      </Button>
      {search.isError && (
        <Text role="alert" size="sm" c="red" mt="xs">
          {t('site.noPosition')}
        </Text>
      )}
      {accuracyM !== undefined && (
        <Text role="status" size="sm" c={isPrecise(accuracyM) ? 'dimmed' : 'yellow'} mt="xs">
          {t(isPrecise(accuracyM) ? 'site.precise' : 'site.rough', { distance: format.distance(accuracyM) })}
        </Text>
      )}
    </div>
  );
}
