import axios from 'axios';
import type { FileRequest, FileResponse } from './putFile';

export async function putFile(request: FileRequest): Promise<FileResponse> {
  const blob = await (await fetch(request.fileUri)).blob();
  return axios.put(request.url, blob, {
    headers: request.headers,
    signal: request.signal,
    onUploadProgress: ({ loaded }) => request.onProgress(loaded),
    validateStatus: null,
  });
}
