import type { LatLng } from '@progress/domain';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { z } from 'zod';

export interface Picture {
  /** A temporary file. */
  uri: string;
  /** Where the picture itself says that it was taken. */
  ownPosition: LatLng | null;
}

const gpsTags = z.object({
  GPSLatitude: z.number(),
  GPSLongitude: z.number(),
  GPSLatitudeRef: z.string().nullish(),
  GPSLongitudeRef: z.string().nullish(),
});

/** iOS gives unsigned degrees with a hemisphere, Android signed ones. Android hides a position as 0,0. */
function positionInExif(exif: unknown): LatLng | null {
  const tags = gpsTags.safeParse(exif).data;
  if (!tags || (tags.GPSLatitude === 0 && tags.GPSLongitude === 0)) return null;
  return {
    lat: tags.GPSLatitudeRef === 'S' ? -Math.abs(tags.GPSLatitude) : tags.GPSLatitude,
    lng: tags.GPSLongitudeRef === 'W' ? -Math.abs(tags.GPSLongitude) : tags.GPSLongitude,
  };
}

/** Opens the system's picker, which needs no permission. Empty when the user cancels. */
export async function chooseFromGallery(limit: number): Promise<Picture[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: limit,
    exif: true,
    quality: 1,
  });
  return (assets ?? []).map(({ uri, exif }) => ({ uri, ownPosition: positionInExif(exif) }));
}
