import { device } from './device';

/** expo-image-manipulator as it behaves on a phone: it enlarges if asked, and holds memory until released. */
export const images: any = {};
export const resetImages = () => void Object.assign(images, { made: 0, held: 0, mostHeld: 0, saved: [] });

/** Leaves a picture in the cache, as the camera does. Its bytes are its size. */
export function shoot(width, height) {
  const uri = `file:///cache/${images.made++}.jpg`;
  device.files.set(uri, Buffer.from(JSON.stringify({ width, height })));
  return uri;
}

function nativeObject(fields) {
  images.mostHeld = Math.max(images.mostHeld, ++images.held);
  return { ...fields, release: () => void images.held-- };
}

function manipulate(uri) {
  let size = device.files.has(uri) ? JSON.parse(device.files.get(uri)) : null;
  return nativeObject({
    resize({ width, height }) {
      const ratio = size.width / size.height;
      size = { width: Math.round(width ?? height * ratio), height: Math.round(height ?? width / ratio) };
    },
    async renderAsync() {
      if (!size) throw new Error('Could not load the image');
      const rendered = size;
      return nativeObject({
        ...rendered,
        async saveAsync(options) {
          images.saved.push({ ...rendered, ...options });
          return { uri: shoot(rendered.width, rendered.height) };
        },
      });
    },
  });
}

export const manipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };

/** The part of expo-file-system that clears the cache. */
export const cache = {
  Paths: { cache: { uri: 'file:///cache/' } },
  File: class {
    constructor(uri) {
      this.uri = uri;
    }
    delete() {
      if (!device.files.delete(this.uri)) throw new Error('No such file');
    }
  },
};
