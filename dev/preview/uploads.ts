import type { FileUploader } from '../../src/services/uploads';
import { previewFiles } from './files';

/** `fetch` reports no upload progress, so this reports it once, at the end. */
export const previewUploader: FileUploader = async ({ url, headers, path, signal, onProgress }) => {
  const body = await (await fetch(await previewFiles.resolveUri(path))).blob();
  const response = await fetch(url, { method: 'PUT', headers, body, signal });
  onProgress(body.size);
  return { status: response.status, body: await response.text() };
};
