import type {
  FileStorage,
  FileUploader,
  HttpResponse,
  UploadRequest,
} from '../../../mobile/src/adapters';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function postForm(
  { url, headers, signal, onProgress }: UploadRequest,
  form: FormData,
): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () =>
      resolve({
        status: request.status,
        retryAfter: request.getResponseHeader('Retry-After'),
        bodyText: request.responseText,
      });
    request.onerror = () => reject(new Error(`POST ${url} failed with a network error`));
    request.onabort = () => reject(new Error(`POST ${url} was aborted`));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export function createFileUploader(fileStorage: FileStorage): FileUploader {
  return {
    async uploadFile(request) {
      const file = await fetch(fileStorage.getFileUri(request.fileName));
      const form = new FormData();
      Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
      form.append('file', await file.blob(), request.fileName);
      return postForm(request, form);
    },
  };
}
