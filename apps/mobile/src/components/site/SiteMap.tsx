import { useNetInfo } from '@react-native-community/netinfo';
import { shapeParts, type Fence } from '@progress/domain';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';
import { useText } from '@/i18n/useText';
import { hasMapProvider, regionAround, toMapPath, toMapPoint } from '@/services/siteMap';
import { colors, radii } from '@/theme/tokens';
import { SiteDrawing } from './SiteDrawing';

const OUTLINE = { strokeColor: colors.indigoText, strokeWidth: 2 };
const AREA = { ...OUTLINE, fillColor: 'rgba(91, 95, 239, 0.16)' };

/** The fence over the platform's map, or drawn alone where the map would have no tiles. */
export function SiteMap({ fence }: { fence: Fence }) {
  const t = useText();
  const { isConnected } = useNetInfo();
  if (!hasMapProvider() || !isConnected) return <SiteDrawing fence={fence} />;

  const center = toMapPoint({ lat: fence.siteLat, lng: fence.siteLng });
  const shape = fence.siteShape && shapeParts(fence.siteShape);
  return (
    <View accessible role="img" aria-label={t('site.map')} style={styles.frame}>
      <MapView region={regionAround(fence)} liteMode toolbarEnabled={false} style={styles.map}>
        {!shape && <Circle center={center} radius={fence.geofenceRadiusM} {...AREA} />}
        {!shape && <Marker coordinate={center} pinColor={colors.indigo} />}
        {shape?.lines.map((line, index) => (
          <Polyline key={index} coordinates={toMapPath(line)} {...OUTLINE} strokeWidth={4} />
        ))}
        {shape?.polygons.map(([outer = [], ...holes], index) => (
          <Polygon key={index} coordinates={toMapPath(outer)} holes={holes.map(toMapPath)} {...AREA} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  // It takes no touches, so that a thumb on the map still scrolls the screen.
  frame: { height: 180, overflow: 'hidden', borderRadius: radii.lg, pointerEvents: 'none' },
  map: { flex: 1 },
});
