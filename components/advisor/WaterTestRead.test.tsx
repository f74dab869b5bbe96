import { act, screen } from '@testing-library/react-native';
import { signOut } from '@/lib/session/account';
import { updateRecord } from '@/lib/sync/writes';
import { buildExchange, HEADLINE } from '@/testing/advisor';
import { installFakeApi, respondWithError } from '@/testing/fakeApi';
import { buildPond, buildWaterTest } from '@/testing/records';
import { getCurrentRoute, pressButton, renderApp } from '@/testing/renderApp';

const pond = buildPond();
const waterTest = buildWaterTest(pond, { pH: 6.2 });
const exchange = buildExchange({
  waterTest: { pondName: pond.name, values: waterTest },
});
const readTest = { ...waterTest, advisorReadId: exchange.answer.id };

const READ_ROUTE = `GET /advisor/messages/${exchange.answer.id}`;

function renderTestDetail(storedTest, api = {}) {
  return renderApp({
    route: 'WaterTestDetail',
    params: { testId: storedTest.id },
    records: { pond: [pond], waterTest: [storedTest] },
    api: { [READ_ROUTE]: exchange, ...api },
  });
}

/** Handlers of a server that links its answer to the test. */
function createAnsweringApi() {
  const page = { changes: [], cursor: 1, hasMore: false, epoch: 'epoch' };
  function answerQuestion() {
    page.changes = [
      { recordType: 'waterTest', recordId: readTest.id, record: readTest },
    ];
    page.cursor = 2;
    return exchange;
  }
  return { 'GET /sync': () => page, 'POST /advisor/messages': answerQuestion };
}

test('shows the answer on the test after asking', async () => {
  await renderTestDetail(waterTest, createAnsweringApi());

  await pressButton('Ask advisor to read');

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

test('does not ask about a test that could not be synced', async () => {
  const askHandler = jest.fn(() => exchange);
  await renderTestDetail(waterTest, {
    'POST /sync': respondWithError(503, 'serviceUnavailable'),
    'POST /advisor/messages': askHandler,
  });
  await act(() => updateRecord('waterTest', waterTest.id, { pH: 6.4 }));

  await pressButton('Ask advisor to read');

  await screen.findByText('No answer came');
  expect(askHandler).not.toHaveBeenCalled();
});

test('continues a stored read in its conversation', async () => {
  await renderTestDetail(readTest);

  await pressButton('Ask a follow-up question');

  expect(getCurrentRoute()).toMatchObject({
    name: 'AdvisorChat',
    params: { threadId: exchange.thread.id },
  });
});

test('withholds a read of values that were edited since', async () => {
  await renderTestDetail({ ...readTest, pH: 8.2 });

  expect(
    await screen.findByRole('button', { name: 'Ask again' })
  ).toBeOnTheScreen();
  expect(screen.queryByText(HEADLINE)).toBeNull();
});

test('a read that was asked for on this phone opens offline', async () => {
  const { restartApp } = await renderTestDetail(
    waterTest,
    createAnsweringApi()
  );
  await pressButton('Ask advisor to read');
  await screen.findByText(HEADLINE);
  installFakeApi({});

  await restartApp();

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

test('a read that was fetched once opens offline', async () => {
  const { restartApp } = await renderTestDetail(readTest);
  await screen.findByText(HEADLINE);
  installFakeApi({});

  await restartApp();

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

test('sign-out removes a cached read', async () => {
  const { services } = await renderTestDetail(readTest);
  await screen.findByText(HEADLINE);

  await act(signOut);

  expect(services.files.contents.size).toBe(0);
});

test('warns against the steps of a read of an old test', async () => {
  await renderTestDetail({ ...readTest, takenAt: '2020-06-01T10:00:00Z' });

  await screen.findByText(HEADLINE);

  // The findings above the read carry the same warning.
  expect(screen.getAllByText(/This test is old/)).toHaveLength(2);
});
