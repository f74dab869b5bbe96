import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import {
  buildExchange,
  HEADLINE,
  listSentQuestions,
  THREAD_ID,
} from '@/testing/advisor';
import { respondWithError } from '@/testing/fakeApi';
import { buildKoi, buildPond, buildWaterTest } from '@/testing/records';
import {
  getCurrentRoute,
  listRecords,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const ASK_ROUTE = 'POST /advisor/messages';
const THREAD_ROUTE = `GET /advisor/threads/${THREAD_ID}`;
const EMERGENCY = 'fish gasping, lying on bottom';
const answerQuestion = ({ body }) => buildExchange(body);

function renderChat({ api = {}, ...options } = {}) {
  const threadHandler = jest
    .fn()
    .mockReturnValueOnce(respondWithError(404, 'notFound'));
  return renderApp({
    route: 'AdvisorChat',
    params: { threadId: THREAD_ID },
    api: {
      // Later loads fail, so that a test sees what the response to the question put on the screen.
      [THREAD_ROUTE]: threadHandler.mockReturnValue(
        respondWithError(503, 'serviceUnavailable')
      ),
      [ASK_ROUTE]: answerQuestion,
      ...api,
    },
    ...options,
  });
}

async function sendQuestion(text) {
  await typeInto('Ask a question', text);
  await pressButton('Send');
}

function buildConversation({ thread, question, answer }) {
  return { thread, messages: [question, answer] };
}

describe('Advisor tab', () => {
  test('lets a guest find a vet', async () => {
    await renderApp({ route: 'Advisor', profile: null });

    await pressButton(/Find a fish vet nearby/);

    expect(getCurrentRoute().name).toBe('VetFinder');
  });

  test('says "Needs connection" when offline', async () => {
    await renderApp({ route: 'Advisor', isOffline: true });

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  test('opens a listed conversation', async () => {
    const exchange = buildExchange();
    const api = {
      'GET /advisor/threads': { threads: [exchange.thread] },
      [THREAD_ROUTE]: buildConversation(exchange),
    };
    await renderApp({ route: 'Advisor', api });

    await pressButton(/Low KH/);

    expect(
      await screen.findByText('KH is too low to hold it.')
    ).toBeOnTheScreen();
  });

  test('answers a suggested question in a new conversation', async () => {
    const api = {
      'GET /advisor/threads': { threads: [] },
      [ASK_ROUTE]: answerQuestion,
    };
    await renderApp({ route: 'Advisor', api });

    await pressButton(/How much should I feed/);

    expect(
      await screen.findByRole('heading', { name: HEADLINE })
    ).toBeOnTheScreen();
  });

  test('lists a question that got no answer', async () => {
    await renderApp({ route: 'Advisor', isOffline: true });
    await pressButton('Ask a question');
    await sendQuestion('Why is the water green?');

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /water green/ })
    ).toHaveTextContent(/Not answered yet/);
  });
});

describe('conversation', () => {
  test('shows the answer to a routine question without the vet card', async () => {
    await renderChat();

    await sendQuestion('Is my water fine?');

    expect(await screen.findByText('Add air.')).toBeOnTheScreen();
    expect(screen.queryByText('Call a vet')).toBeNull();
  });

  test('sends a follow-up suggestion in the same thread', async () => {
    const { requests } = await renderChat({
      api: { [THREAD_ROUTE]: buildConversation(buildExchange()) },
    });

    await pressButton('When do I retest?');

    await screen.findAllByText(HEADLINE);
    expect(listSentQuestions(requests)).toMatchObject([
      { threadId: THREAD_ID, text: 'When do I retest?', language: 'en' },
    ]);
  });

  test('does not send blank text', async () => {
    await renderChat();

    await typeInto('Ask a question', '  \n');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('asks before discarding typed text', async () => {
    await renderChat();
    await typeInto('Ask a question', 'My koi');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is deleted after confirmation', async () => {
    const deleteHandler = jest.fn(() => null);
    const api = {
      [THREAD_ROUTE]: buildConversation(buildExchange()),
      [`DELETE /advisor/threads/${THREAD_ID}`]: deleteHandler,
    };
    await renderChat({ api });

    await pressButton('Delete conversation');
    await pressButton('Delete');

    await waitFor(() => expect(getCurrentRoute().name).toBe('More'));
    expect(deleteHandler).toHaveBeenCalledTimes(1);
  });
});

describe('"Call a vet" card', () => {
  test.each([
    ['offline', { isOffline: true }, 'Needs connection'],
    [
      'when the model fails',
      { api: { [ASK_ROUTE]: respondWithError(502, 'modelFailed') } },
      'No answer came',
    ],
    ['when the model sees no emergency', {}, HEADLINE],
  ])('appears %s', async (_situation, options, accompanyingText) => {
    await renderChat(options);

    await sendQuestion(EMERGENCY);

    await screen.findByText(accompanyingText);
    expect(screen.getByText('Call a vet')).toBeOnTheScreen();
  });

  test('appears before the answer arrives', async () => {
    let finishRequest;
    const pendingResponse = new Promise((resolve) => (finishRequest = resolve));
    await renderChat({ api: { [ASK_ROUTE]: () => pendingResponse } });

    await sendQuestion(EMERGENCY);

    expect(await screen.findByText('Call a vet')).toBeOnTheScreen();
    finishRequest(buildExchange());
    await screen.findByText(HEADLINE);
  });

  test('appears when only the model sees an emergency', async () => {
    await renderChat({
      api: {
        [ASK_ROUTE]: ({ body }) => buildExchange(body, { needsVet: true }),
      },
    });

    await sendQuestion('Her gills look odd');

    expect(await screen.findByText('Call a vet')).toBeOnTheScreen();
  });

  test('warns against moving fish when herpesvirus is named', async () => {
    await renderChat({ isOffline: true });

    await sendQuestion('Could it be KHV?');

    expect(
      await screen.findByText(/Do not move or sell any fish/)
    ).toBeOnTheScreen();
  });
});

describe('a question without an answer', () => {
  test('is sent again under the same id', async () => {
    const handler = jest
      .fn(answerQuestion)
      .mockReturnValueOnce(respondWithError(504, 'modelTimeout'));
    const { requests } = await renderChat({ api: { [ASK_ROUTE]: handler } });
    await sendQuestion('Is my water fine?');
    await screen.findByText('That took too long');

    await pressButton('Retry');

    await screen.findByText(HEADLINE);
    const [firstRequest, secondRequest] = listSentQuestions(requests);
    expect(secondRequest).toEqual(firstRequest);
  });

  test('survives a restart', async () => {
    const { restartApp } = await renderChat({ isOffline: true });
    await sendQuestion('Is my water fine?');

    await restartApp();

    expect(await screen.findByText('Is my water fine?')).toBeOnTheScreen();
  });

  test('stays on the screen when the phone cannot store it', async () => {
    await renderChat();
    jest
      .mocked(AsyncStorage.setItem)
      .mockRejectedValueOnce(new Error('Disk full'));

    await sendQuestion('Is my water fine?');

    await screen.findByText('No answer came');
    expect(screen.getByText('Is my water fine?')).toBeOnTheScreen();
  });

  test('can be edited', async () => {
    await renderChat({ isOffline: true });
    await sendQuestion('Is my water fine?');

    await pressButton('Edit');

    expect(screen.getByLabelText('Ask a question')).toHaveDisplayValue(
      'Is my water fine?'
    );
  });

  test('shows once when the server had answered it after all', async () => {
    let conversation = respondWithError(404, 'notFound');
    function loseResponse({ body }) {
      conversation = buildConversation(buildExchange(body));
      throw new TypeError('Network request failed');
    }
    const { restartApp } = await renderChat({
      api: { [THREAD_ROUTE]: () => conversation, [ASK_ROUTE]: loseResponse },
    });
    await sendQuestion('Is my water fine?');
    await screen.findByText('Needs connection');

    await restartApp();

    await screen.findByText(HEADLINE);
    expect(screen.getAllByText('Is my water fine?')).toHaveLength(1);
  });

  test('has no Retry when no model is configured', async () => {
    await renderChat({
      api: { [ASK_ROUTE]: respondWithError(503, 'modelUnavailable') },
    });

    await sendQuestion('Is my water fine?');

    expect(
      await screen.findByText('The advisor is not available')
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe('attachments', () => {
  const pond = buildPond();
  const waterTest = buildWaterTest(pond, { pH: 6.2 });
  const koi = buildKoi();
  const records = { pond: [pond], waterTest: [waterTest], koi: [koi] };

  test.each([
    [/Water test/, /Garden/, { waterTestId: waterTest.id }],
    [/One of your koi/, /Hana/, { koiId: koi.id }],
  ])('%s is sent with the question', async (choice, option, expectedFields) => {
    const { requests } = await renderChat({ records });
    await pressButton('Attach a test or a koi');
    await pressButton(choice);
    await pressButton(option, 'radio');

    await sendQuestion('What now?');

    await screen.findByText(HEADLINE);
    expect(listSentQuestions(requests)).toMatchObject([expectedFields]);
  });

  test('a photo is uploaded before the question that names it', async () => {
    const uploadPhoto = () => ({
      ...listRecords('photo')[0],
      url: '/media/1',
      thumbnailUrl: '/media/1',
    });
    const { requests } = await renderChat({
      api: { 'POST /media': uploadPhoto },
    });
    await pressButton('Attach a photo');
    await pressButton(/Take a photo/);

    await pressButton('Send');

    await screen.findByText(HEADLINE);
    const routes = requests.map(({ route }) => route);
    expect(
      routes.filter((route) => route === 'POST /media' || route === ASK_ROUTE)
    ).toEqual(['POST /media', ASK_ROUTE]);
    expect(listSentQuestions(requests)[0].photoId).toBe(
      listRecords('photo')[0].id
    );
  });

  test('a removed photo is deleted', async () => {
    await renderChat({ isOffline: true });
    await pressButton('Attach a photo');
    await pressButton(/Take a photo/);

    await pressButton('Remove: Photo');

    expect(listRecords('photo')).toEqual([]);
  });
});
