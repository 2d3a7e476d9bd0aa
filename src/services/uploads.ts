export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** The file's path in `FileService`. */
  path: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

/** Sends a file as the body of a PUT request, without reading it into memory. Rejects when no reply arrives. */
export type FileUploader = (request: UploadRequest) => Promise<{ status: number; body: string }>;
