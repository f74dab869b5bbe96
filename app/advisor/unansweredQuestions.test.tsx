import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildExchange, HEADLINE, listSentQuestions } from '@/testing/advisor';
import {
  ASK_ROUTE,
  THREAD_ROUTE,
  answerQuestion,
  renderChat,
  sendQuestion,
  buildConversation,
} from '@/testing/advisorChat';
import { respondWithError } from '@/testing/fakeApi';
import { pressButton } from '@/testing/renderApp';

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
