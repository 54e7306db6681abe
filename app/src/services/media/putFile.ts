import { File, UploadTask } from 'expo-file-system';

export interface FileRequest {
  url: string;
  fileUri: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

export interface FileResponse {
  status: number;
  data: unknown;
}

function parseJsonBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** Sends a file as the body of a PUT request. It resolves for every HTTP status. */
export async function putFile(request: FileRequest): Promise<FileResponse> {
  const task = new UploadTask(new File(request.fileUri), request.url, {
    httpMethod: 'PUT',
    headers: request.headers,
    signal: request.signal,
    onProgress: ({ bytesSent }) => request.onProgress(bytesSent),
  });
  const { status, body } = await task.uploadAsync();
  return { status, data: parseJsonBody(body) };
}
