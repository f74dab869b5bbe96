import { act, screen } from '@testing-library/react-native';
import { respondWithError } from '@/testing/fakeApi';
import { createFakeDocuments } from '@/testing/fakeDocuments';
import { emitSocketEvent } from '@/testing/fakeSocket';
import { buildPond } from '@/testing/records';
import { pressButton, renderApp } from '@/testing/renderApp';

const pond = buildPond();
const IMPORT_ROUTE = `POST /ponds/${pond.id}/water-tests/import`;
const PREVIEW = {
  waterTests: [{ takenAt: '2025-06-16T12:00:00Z', pH: 7.4, note: null }],
  rowErrors: [{ line: 3, code: 'invalidNumber', field: 'pH', value: 'high' }],
  newCount: 1,
  duplicateCount: 0,
  columns: [
    {
      index: 0,
      header: 'Day',
      sample: '3/4/25',
      field: 'takenAt',
      unit: null,
      unitChoices: [],
    },
    {
      index: 1,
      header: 'Alk',
      sample: '6',
      field: 'khDh',
      unit: 'dh',
      unitChoices: ['dh', 'ppm'],
    },
  ],
  dateOrder: null,
  questions: [],
  sheetNames: [],
  sheetIndex: 0,
};
const DATE_QUESTION = {
  option: 'dateOrder',
  field: 'takenAt',
  example: '3/4/25',
};

let appendSpy;
beforeEach(() => {
  appendSpy = jest.spyOn(FormData.prototype, 'append');
});
afterEach(() => appendSpy.mockRestore());

function getSentOptions() {
  const [, options] = appendSpy.mock.calls.findLast(
    ([name]) => name === 'options'
  );
  return JSON.parse(options);
}

function openScreen(options = {}) {
  return renderApp({
    route: 'WaterTestImport',
    params: { pondId: pond.id },
    records: { pond: [pond] },
    ...options,
  });
}

async function chooseFile(handler, options = {}) {
  const app = await openScreen({
    api: { [IMPORT_ROUTE]: handler },
    ...options,
  });
  await pressButton('Choose a file');
  return () =>
    app.requests
      .filter(({ route }) => route === IMPORT_ROUTE)
      .map(({ query }) => query.dryRun);
}

test('choosing a file only previews it', async () => {
  const listDryRunFlags = await chooseFile(PREVIEW);

  expect(await screen.findByText(/pH 7.4/)).toBeOnTheScreen();
  expect(listDryRunFlags()).toEqual(['true']);
});

test('importing sends the file again to be stored', async () => {
  const listDryRunFlags = await chooseFile(PREVIEW);

  await pressButton('Import 1 test');

  expect(await screen.findByText('1 test imported')).toBeOnTheScreen();
  expect(listDryRunFlags()).toEqual(['true', 'false']);
});

test('an unreadable row is named with its line and reason', async () => {
  await chooseFile(PREVIEW);

  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
  expect(screen.getByText('pH: “high” is not a number.')).toBeOnTheScreen();
});

test('an open question blocks the import', async () => {
  await chooseFile({ ...PREVIEW, questions: [DATE_QUESTION] });

  expect(
    await screen.findByRole('button', { name: 'Answer the questions first' })
  ).toBeDisabled();
});

test('an open question hides the row counts', async () => {
  await chooseFile({ ...PREVIEW, questions: [DATE_QUESTION] });

  await screen.findByRole('checkbox', { name: 'Month first' });

  expect(screen.queryByText('Not readable')).toBeNull();
});

test('the answer to a question is sent as an option', async () => {
  await chooseFile({ ...PREVIEW, questions: [DATE_QUESTION] });

  await pressButton('Month first', 'checkbox');

  expect(getSentOptions()).toEqual({ dateOrder: 'monthFirst' });
});

test('a corrected unit is sent as an option', async () => {
  await chooseFile(PREVIEW);

  await pressButton(/Alk/);
  await pressButton('ppm', 'checkbox');

  expect(getSentOptions()).toEqual({ units: { khDh: 'ppm' } });
});

test('a corrected column is sent as an option', async () => {
  await chooseFile(PREVIEW);

  await pressButton(/Alk/);
  await pressButton('Read as: KH');
  await pressButton('GH', 'radio');

  expect(getSentOptions().columnMapping).toEqual({ khDh: null, ghDh: 1 });
});

test('progress follows the events of the server', async () => {
  let respond;
  await chooseFile(() => new Promise((resolve) => (respond = resolve)));

  act(() =>
    emitSocketEvent('importProgress', {
      pondId: pond.id,
      readRowCount: 2500,
      totalRowCount: 10000,
    })
  );

  expect(screen.getByText('2,500 of 10,000 rows')).toBeOnTheScreen();
  await act(async () => respond(PREVIEW));
});

test('a failed import keeps the preview', async () => {
  await chooseFile(({ query }) =>
    query.dryRun === 'true'
      ? PREVIEW
      : respondWithError(503, 'serviceUnavailable')
  );

  await pressButton('Import 1 test');

  expect(await screen.findByText(/Ikemori is busy/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 test' })).toBeEnabled();
});

test('a refused file says why', async () => {
  await chooseFile(respondWithError(422, 'malformedCsv', { line: 7 }));

  expect(await screen.findByText(/quotation mark in line 7/)).toBeOnTheScreen();
});

test('an oversized file is refused without an upload', async () => {
  const documents = createFakeDocuments();
  documents.pickDocument.mockResolvedValue({
    name: 'big.csv',
    content: { size: 6_000_000 },
  });

  const listDryRunFlags = await chooseFile(PREVIEW, {
    services: { documents },
  });

  expect(await screen.findByText(/The file is too large/)).toBeOnTheScreen();
  expect(listDryRunFlags()).toEqual([]);
});

test('offline, the screen says that it needs a connection', async () => {
  await openScreen({ isOffline: true });

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('without a pond, the screen offers to add one', async () => {
  await openScreen({ params: undefined, records: {} });

  expect(screen.getByRole('button', { name: 'Add pond' })).toBeOnTheScreen();
});
