import JSZip from 'jszip';
import { RECORD_TYPES } from '@/lib/sync/recordDefinitions';
import { createFakeDocuments } from '@/testing/fakeDocuments';
import {
  buildKoi,
  buildPond,
  buildProfile,
  buildRecord,
} from '@/testing/records';
import { writeExport } from './archive';

const photos = [1, 2, 3].map(() =>
  buildRecord('photo', { takenAt: '2025-06-16T12:00:00Z' })
);

async function exportRecords(records, options = {}) {
  const { exportFiles, createExportFile } = createFakeDocuments();
  const emptyRecords = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, []])
  );
  const result = await writeExport(
    {
      profile: buildProfile(),
      records: { ...emptyRecords, ...records },
      serverData: null,
    },
    {
      baseName: 'export',
      readImage: async () => new Uint8Array(10_000),
      createFile: createExportFile,
      onProgress: () => undefined,
      signal: new AbortController().signal,
      ...options,
    }
  );
  const archives = await Promise.all(
    [...exportFiles.values()].map((chunks) =>
      JSZip.loadAsync(Buffer.concat(chunks))
    )
  );
  return { result, archives };
}

test('the JSON file holds each record exactly', async () => {
  const koi = buildKoi({ name: '🐟'.repeat(20_000) });

  const { archives } = await exportRecords({ koi: [koi] });

  const { records } = JSON.parse(
    await archives[0].file('ikemori.json').async('string')
  );
  expect(records.koi).toEqual([koi]);
});

test('a koi named as a formula stays text in every table', async () => {
  const koi = buildKoi({ name: '=1+1' });
  const measurement = buildRecord('measurement', {
    koiId: koi.id,
    date: '2025-06-16',
    lengthCm: 42,
  });

  const { archives } = await exportRecords({
    koi: [koi],
    measurement: [measurement],
  });

  const tables = await Promise.all(
    archives[0].file(/\.csv$/).map((file) => file.async('string'))
  );
  expect(tables.map((text) => text.match(/"'?=1\+1"/g))).toEqual([
    ['"\'=1+1"'],
    ['"\'=1+1"'],
  ]);
});

test('a pond name cannot leave its directory', async () => {
  const { archives } = await exportRecords({
    pond: [buildPond({ name: '../a/b' })],
  });

  expect(archives[0].file(/^water-tests\/___a_b \w+\.csv$/)).toHaveLength(1);
});

test('a large export is split into complete archives', async () => {
  const { archives } = await exportRecords(
    { photo: photos },
    { maxPartBytes: 25_000 }
  );

  expect(archives.map((archive) => archive.file(/\.jpg$/).length)).toEqual([
    2, 1,
  ]);
});

test('unavailable photos are counted', async () => {
  const { result } = await exportRecords(
    { photo: photos },
    { readImage: async () => null }
  );

  expect(result.missingImageCount).toBe(3);
});

test('aborting stops before the next photo', async () => {
  const controller = new AbortController();
  const readImage = jest.fn(async () => controller.abort());

  const { result } = await exportRecords(
    { photo: photos },
    { readImage, signal: controller.signal }
  );

  expect([result, readImage.mock.calls.length]).toEqual([null, 1]);
});
