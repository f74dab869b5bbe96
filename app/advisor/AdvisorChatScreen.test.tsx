import { screen, waitFor } from '@testing-library/react-native';
import {
  buildExchange,
  HEADLINE,
  listSentQuestions,
  THREAD_ID,
} from '@/testing/advisor';
import {
  ASK_ROUTE,
  THREAD_ROUTE,
  renderChat,
  sendQuestion,
  buildConversation,
} from '@/testing/advisorChat';
import { respondWithError } from '@/testing/fakeApi';
import { buildKoi, buildPond, buildWaterTest } from '@/testing/records';
import {
  getCurrentRoute,
  listRecords,
  pressButton,
  typeInto,
} from '@/testing/renderApp';

const EMERGENCY = 'fish gasping, lying on bottom';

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
