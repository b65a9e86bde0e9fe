/** expo-file-system as it behaves on a phone, over a map. `phone.reply` answers uploads. */
export const phone: any = {};

export function resetFileSystem() {
  Object.assign(phone, {
    documents: 'file:///first',
    disk: new Map(),
    folders: new Set(),
    uploads: [],
    full: false,
  });
}

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return phone.folders.has(this.uri);
  }
  create() {
    phone.folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error('No such folder');
    return [...phone.disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
    phone.folders.delete(this.uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
    this.name = this.uri.split('/').at(-1);
  }
  get exists() {
    return phone.disk.has(this.uri);
  }
  get size() {
    return phone.disk.get(this.uri)?.length ?? 0;
  }
  async bytes() {
    return phone.disk.get(this.uri);
  }
  write(bytes) {
    if (!phone.folders.has(this.uri.slice(0, -this.name.length - 1))) throw new Error('No such folder');
    phone.disk.set(this.uri, phone.full ? bytes.slice(0, 1) : bytes);
    if (phone.full) throw new Error('No space left');
  }
  async move(destination) {
    destination.write(await this.bytes());
    this.delete();
  }
  delete() {
    if (!phone.disk.delete(this.uri)) throw new Error('No such file');
  }
  /** Resolves on any status, has no time limit, and counts in bigints. */
  upload(url, options) {
    phone.uploads.push({ url, existed: this.exists, ...options });
    options.onProgress({ bytesSent: BigInt(this.size), totalBytes: BigInt(this.size) });
    return phone.reply(options);
  }
}

export const Paths = {
  get document() {
    return new Directory(phone.documents);
  },
};
export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };
