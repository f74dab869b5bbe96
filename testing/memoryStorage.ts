export function createMemoryFiles() {
  const contents = new Map();
  return {
    contents,
    readText: async (path) => contents.get(path) ?? null,
    writeText: async (path, text) => void contents.set(path, text),
    copyFrom: async (sourceUri, path) => void contents.set(path, sourceUri),
    readBlob: async (path) =>
      contents.has(path) ? new Blob([contents.get(path)]) : null,
    getUri: async (path) => (contents.has(path) ? `file:///${path}` : null),
    removeFile: async (path) => void contents.delete(path),
    async removeDirectory(path) {
      for (const key of contents.keys())
        if (key.startsWith(`${path}/`)) contents.delete(key);
    },
  };
}

export function createMemoryKeyValueStorage() {
  const values = new Map();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) =>
      entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
