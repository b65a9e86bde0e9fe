import axios from 'axios';
import type { FileUploader } from './progressClient';

/** The uploader for browsers and Node, where a file's content can be a request's body. */
export function uploadWithAxios(read: (path: string) => Promise<Blob | Uint8Array>): FileUploader {
  return async ({ path, url, headers, signal, onProgress }) => {
    const { status, data } = await axios.put<string>(url, await read(path), {
      headers,
      signal,
      responseType: 'text',
      maxRedirects: 0,
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
    return { status, body: data };
  };
}
