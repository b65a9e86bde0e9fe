import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from '@progress/domain';
import pLimit from 'p-limit';

const oneAtATime = pLimit(1);

/** expo-image-manipulator resizes in script on the page's own thread, which stops typing for a second a photo. */
export function shrinkPhoto(uri: string): Promise<string> {
  return oneAtATime(async () => {
    const upright = await createImageBitmap(await (await fetch(uri)).blob());
    try {
      const scale = Math.min(PHOTO_LONG_EDGE_PX / Math.max(upright.width, upright.height), 1);
      const canvas = new OffscreenCanvas(
        Math.round(upright.width * scale),
        Math.round(upright.height * scale),
      );
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The browser gave no canvas');
      context.imageSmoothingQuality = 'high';
      context.drawImage(upright, 0, 0, canvas.width, canvas.height);
      return URL.createObjectURL(
        await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY }),
      );
    } finally {
      upright.close();
    }
  });
}
