import { UploadType } from 'expo-file-system';
import type { FileUploader } from '../photos';
import { getStoredFile } from './fileStorage';

/** The case of a header name depends on the platform and the HTTP version. */
function findHeader(headers: Record<string, string>, lowercaseName: string): string | null {
  const header = Object.entries(headers).find(([name]) => name.toLowerCase() === lowercaseName);
  return header?.[1] ?? null;
}

// Expo's fetch rejects a FormData part that refers to a file by URI, so File.upload sends it.
export const fileUploader: FileUploader = {
  async uploadFile({ url, fileName, fields, headers, signal, onProgress }) {
    const response = await getStoredFile(fileName).upload(url, {
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      parameters: fields,
      headers,
      signal,
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => {
        if (totalBytes > 0) {
          onProgress(Math.min(1, bytesSent / totalBytes));
        }
      },
    });
    return {
      status: response.status,
      retryAfter: findHeader(response.headers, 'retry-after'),
      bodyText: response.body,
    };
  },
};
