export function createFakeKeyValueStorage() {
  const items = new Map<string, string>();

  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      items.set(key, value);
    }),
    removeItem: jest.fn(async (key: string) => {
      items.delete(key);
    }),
  };
}

export function createFakeFileStorage() {
  /** Maps the name of each saved file to the URI that it was copied from. */
  const files = new Map<string, string>();

  return {
    files,
    saveFile: jest.fn(async (sourceUri: string, fileName: string) => {
      files.set(fileName, sourceUri);
    }),
    getFileUri: (fileName: string) => `file:///documents/${fileName}`,
    deleteFile: jest.fn(async (fileName: string) => {
      files.delete(fileName);
    }),
  };
}
