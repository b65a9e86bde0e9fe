import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from '@progress/domain';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import pLimit from 'p-limit';

// A decoded 48-megapixel picture takes 192 MB.
const oneAtATime = pLimit(1);

/** Writes an upright JPEG within the size limit to a temporary file. Re-encoding drops all metadata. */
export function shrinkPhoto(uri: string): Promise<string> {
  return oneAtATime(async () => {
    const context = ImageManipulator.manipulate(uri);
    const rendered: ImageRef[] = [];
    const render = async () => {
      const image = await context.renderAsync();
      rendered.push(image);
      return image;
    };
    try {
      // The size that a camera or picker reports may be from before the picture was turned upright.
      let image = await render();
      if (Math.max(image.width, image.height) > PHOTO_LONG_EDGE_PX) {
        context.resize({ [image.width >= image.height ? 'width' : 'height']: PHOTO_LONG_EDGE_PX });
        image = await render();
      }
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })).uri;
    } finally {
      rendered.forEach((image) => image.release());
      context.release();
    }
  });
}
