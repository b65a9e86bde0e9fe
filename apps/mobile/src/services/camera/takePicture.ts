import type { CameraView } from 'expo-camera';
import type { Picture } from './gallery';

const WARM_UP_TRIES = 20;
const WARM_UP_PAUSE_MS = 150;

const WARM_UP_CODES = ['ERR_CAMERA_NOT_READY', 'ERR_CAMERA_OUTPUT_NOT_READY'];

const isWarmingUp = (error: unknown) =>
  error instanceof Error && 'code' in error && WARM_UP_CODES.includes(String(error.code));

/** A camera can call itself ready before its first frame, so an early tap waits for it. */
export async function takePicture(camera: CameraView, triesLeft = WARM_UP_TRIES): Promise<Picture> {
  try {
    // The picture is compressed once more after it is reduced.
    const { uri } = await camera.takePictureAsync({ quality: 0.92, imageType: 'jpg', exif: false });
    return { uri, ownPosition: null };
  } catch (error) {
    if (triesLeft === 0 || !isWarmingUp(error)) throw error;
    await new Promise((resolve) => setTimeout(resolve, WARM_UP_PAUSE_MS));
    return takePicture(camera, triesLeft - 1);
  }
}
