import { File, Paths } from 'expo-file-system';
import type { FileUploader } from '../uploads';

export const phoneUploader: FileUploader = ({ url, headers, path, signal, onProgress }) =>
  new File(Paths.document, path).upload(url, {
    httpMethod: 'PUT',
    // A background session waits for a connection in place of failing, and the caller has its own retries.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
