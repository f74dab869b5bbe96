/** Decides which files an export holds and what they are called. */
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Profile } from '@/lib/api/types';
import type {
  Photo,
  Records,
  RecordType,
  WaterTest,
} from '@/lib/sync/recordTypes';
import { buildCsv } from './csv';

export type RecordLists = { [Type in RecordType]: readonly Records[Type][] };
type Row = Record<string, unknown>;

/** What only the server stores. */
export interface ServerData {
  tables: Record<string, readonly Row[]>;
  imageIds: readonly string[];
}

export interface ExportSource {
  profile: Profile;
  records: RecordLists;
  /** Null when the server could not be reached. */
  serverData: ServerData | null;
}

export interface TextEntry {
  path: string;
  text: string;
}

export interface ImageEntry {
  path: string;
  imageId: string;
}

const MAX_FILE_NAME_LENGTH = 40;
const SHORT_ID_LENGTH = 8;
/** The import recognizes these headers and their units. */
const WATER_TEST_HEADERS = {
  tempC: 'Temperature (°C)',
  pH: 'pH',
  ammoniaMgL: 'Ammonia (mg/L)',
  nitriteMgL: 'Nitrite (mg/L)',
  nitrateMgL: 'Nitrate (mg/L)',
  khDh: 'KH (°dH)',
  ghDh: 'GH (°dH)',
  note: 'Note',
} satisfies Partial<Record<keyof WaterTest, string>>;

/** Returns a name that is valid on every file system, and unique through the id. */
function buildFileName({ id, name }: { id: string; name: string }): string {
  const safeName = name.replace(/[\u0000-\u001f<>:"/\\|?*.]/g, '_');
  const shortName = Array.from(safeName)
    .slice(0, MAX_FILE_NAME_LENGTH)
    .join('');
  return `${shortName} ${id.slice(0, SHORT_ID_LENGTH)}`;
}

/** Splits an instant into a local date, which a spreadsheet can chart, and an exact time. */
function splitInstant(instant: string): [date: string, time: string] {
  // A Date holds milliseconds, and the server stores microseconds.
  const fraction = /\.\d+/.exec(instant)?.[0] ?? '';
  const date = parseISO(instant.replace(fraction, ''));
  const time = format(date, 'HH:mm:ss') + fraction + format(date, 'xxx');
  return [format(date, 'yyyy-MM-dd'), time];
}

function buildWaterTestRows(tests: readonly WaterTest[]): unknown[][] {
  const fields = Object.keys(
    WATER_TEST_HEADERS
  ) as (keyof typeof WATER_TEST_HEADERS)[];
  return [
    ['Date', 'Time', ...Object.values(WATER_TEST_HEADERS)],
    ...tests.map((test) => [
      ...splitInstant(test.takenAt),
      ...fields.map((field) => test[field]),
    ]),
  ];
}

/** Returns a header and a line per row. The name of a row's pond or koi precedes its fields. */
function buildTableRows(
  rows: readonly Row[],
  namesById: ReadonlyMap<unknown, string>
): unknown[][] {
  const namedRows = rows.map((row): Row => ({
    ...('koiId' in row && { koi: namesById.get(row.koiId) }),
    ...('pondId' in row && { pond: namesById.get(row.pondId) }),
    ...row,
  }));
  const fields = [...new Set(namedRows.flatMap(Object.keys))];
  return [fields, ...namedRows.map((row) => fields.map((field) => row[field]))];
}

export function listTextEntries({
  profile,
  records,
  serverData,
}: ExportSource): TextEntry[] {
  const { waterTest: waterTests, ...otherRecords } = records;
  const namesById = new Map(
    [...records.pond, ...records.koi].map(({ id, name }) => [id, name])
  );
  const tables = Object.entries<readonly Row[]>({
    ...otherRecords,
    ...serverData?.tables,
  });
  const document = {
    exportedAt: new Date().toISOString(),
    profile,
    records,
    serverRecords: serverData?.tables ?? null,
  };
  return [
    { path: 'ikemori.json', text: JSON.stringify(document, null, 2) },
    ...records.pond.map((pond) => ({
      path: `water-tests/${buildFileName(pond)}.csv`,
      text: buildCsv(
        buildWaterTestRows(
          waterTests.filter(({ pondId }) => pondId === pond.id)
        ),
        profile.language
      ),
    })),
    ...tables
      .filter(([, rows]) => rows.length > 0)
      .map(([name, rows]) => ({
        path: `tables/${name}.csv`,
        text: buildCsv(buildTableRows(rows, namesById), profile.language),
      })),
  ];
}

export function listImageEntries({
  records,
  serverData,
}: ExportSource): ImageEntry[] {
  const koiById = new Map(records.koi.map((koi) => [koi.id, koi]));
  function getDirectory({ koiId, testId }: Photo): string {
    const koi = koiId && koiById.get(koiId);
    if (koi) return `koi/${buildFileName(koi)}`;
    return testId ? 'test-strips' : 'advisor';
  }
  return [
    ...records.photo.map((photo) => ({
      path: `photos/${getDirectory(photo)}/${splitInstant(photo.takenAt)[0]} ${photo.id}.jpg`,
      imageId: photo.id,
    })),
    ...(serverData?.imageIds ?? []).map((imageId) => ({
      path: `photos/generated/${imageId}.jpg`,
      imageId,
    })),
  ];
}
