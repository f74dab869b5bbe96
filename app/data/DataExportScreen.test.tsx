import { screen } from '@testing-library/react-native';
import JSZip from 'jszip';
import { createFakeDocuments } from '@/testing/fakeDocuments';
import { buildKoi, buildRecord } from '@/testing/records';
import { pressButton, renderApp } from '@/testing/renderApp';

const koi = buildKoi();
const photo = buildRecord('photo', {
  koiId: koi.id,
  takenAt: '2025-06-16T12:00:00Z',
  url: '/media/1',
});
const api = {
  'GET /account/export': {
    tables: { listing: [{ name: 'Hana', price: 100 }] },
    imageIds: [],
  },
  [`GET /media/${photo.id}`]: () => new Response('jpeg'),
};

async function startExport(options = {}) {
  const { services } = await renderApp({
    route: 'DataExport',
    records: { koi: [koi], photo: [photo] },
    api,
    ...options,
  });
  await pressButton('Create export');
  return services.documents;
}

async function listExportedPaths({ exportFiles }) {
  await screen.findByText('Your export is ready');
  const [chunks] = exportFiles.values();
  const archive = await JSZip.loadAsync(Buffer.concat(chunks));
  return Object.keys(archive.files).filter((path) => !path.endsWith('/'));
}

test('online, the export holds records, server records and photos', async () => {
  expect(await listExportedPaths(await startExport())).toEqual([
    'ikemori.json',
    'tables/koi.csv',
    'tables/photo.csv',
    'tables/listing.csv',
    expect.stringMatching(/^photos\/koi\/Hana .*\.jpg$/),
  ]);
});

test('offline, the export says what it lacks', async () => {
  await startExport({ isOffline: true });

  expect(
    await screen.findByText(/devices are missing\. 1 photo is missing\./)
  ).toBeOnTheScreen();
});

test('Share opens the share sheet with the zip file', async () => {
  const documents = await startExport();

  await pressButton('Share');

  expect(documents.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'application/zip' })
  );
});

test('a full disk is reported', async () => {
  const createExportFile = () => ({
    write() {
      throw new Error('ENOSPC');
    },
    close: () => undefined,
  });

  await startExport({
    services: { documents: { ...createFakeDocuments(), createExportFile } },
  });

  expect(
    await screen.findByText('The export did not finish')
  ).toBeOnTheScreen();
});

test('Japanese, which has no singular, does not call one file split', async () => {
  await renderApp({ route: 'DataExport', profile: { language: 'ja' }, api });

  await pressButton('書き出す');

  expect(
    await screen.findByText('共有して、Ikemoriの外に保存してください。')
  ).toBeOnTheScreen();
});
