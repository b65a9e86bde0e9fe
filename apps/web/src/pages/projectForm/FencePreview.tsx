import type { Fence } from '@progress/domain';
import { Center, Stack, Text } from '@mantine/core';
import { SiteDrawing } from '../../components/SiteDrawing';
import { useFormat, useText } from '../../i18n';
import { measureShape } from '../../site/measureShape';

const HEIGHT = 280;

export function FencePreview({ fence }: { fence: Fence | undefined }) {
  const t = useText();
  const format = useFormat();
  if (!fence) {
    return (
      <Center h={HEIGHT} bg="gray.0" bdrs="md" p="xl">
        <Text c="dimmed" size="sm" ta="center">
          {t('site.previewHint')}
        </Text>
      </Center>
    );
  }

  const { siteLat, siteLng, siteShape } = fence;
  const size = siteShape && measureShape(siteShape);
  // Naming the hemispheres shows up a lost minus sign or a swapped pair, which the drawing cannot.
  const degrees = (angle: number) => `${format.number(Number(Math.abs(angle).toFixed(4)))}°`;
  const latitude = `${degrees(siteLat)} ${t(siteLat < 0 ? 'site.south' : 'site.north')}`;
  const longitude = `${degrees(siteLng)} ${t(siteLng < 0 ? 'site.west' : 'site.east')}`;
  const facts = [
    size?.lineCount && t('site.lines', { count: size.lineCount, length: format.distance(size.lengthM) }),
    size?.areaCount && t('site.areas', { count: size.areaCount, length: format.distance(size.perimeterM) }),
    `${latitude} ${longitude}`,
  ];
  return (
    <Stack gap="xs">
      <SiteDrawing fence={fence} height={HEIGHT} />
      <Text size="sm" c="dimmed" ta="center">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}
