/** `exportFiles` maps the name of each export file to its chunks. */
export function createFakeDocuments() {
  const exportFiles = new Map();
  return {
    exportFiles,
    pickDocument: jest.fn(async () => ({
      name: 'log.csv',
      content: new Blob(['Date,pH']),
    })),
    createExportFile(name) {
      exportFiles.set(name, []);
      return {
        write: (bytes) => void exportFiles.get(name).push(bytes),
        close: () => undefined,
        getUri: () => `file:///${name}`,
      };
    },
    removeExportFiles: () => exportFiles.clear(),
    shareFile: jest.fn(async () => undefined),
  };
}
