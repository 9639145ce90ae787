export const contentsByUri = new Map();
export const uploadMock = jest.fn();

export const Paths = { document: 'file:///documents' };
export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

/** An in-memory `File` that throws where the native class throws. */
export class File {
  uri;

  constructor(...segments) {
    this.uri = segments.join('/');
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  async copy(destination, { overwrite = false } = {}) {
    this.assertExists();
    if (destination.exists && !overwrite) {
      throw new Error(`${destination.uri} already exists`);
    }
    contentsByUri.set(destination.uri, contentsByUri.get(this.uri));
  }

  delete() {
    this.assertExists();
    contentsByUri.delete(this.uri);
  }

  upload(url, options) {
    return uploadMock({ fileUri: this.uri, url, ...options });
  }

  assertExists() {
    if (!this.exists) {
      throw new Error(`${this.uri} does not exist`);
    }
  }
}
