import { buildExchange, THREAD_ID } from './advisor';
import { respondWithError } from './fakeApi';
import { pressButton, renderApp, typeInto } from './renderApp';

export const ASK_ROUTE = 'POST /advisor/messages';

export const THREAD_ROUTE = `GET /advisor/threads/${THREAD_ID}`;

export const answerQuestion = ({ body }) => buildExchange(body);

export function renderChat({ api = {}, ...options } = {}) {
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

export async function sendQuestion(text) {
  await typeInto('Ask a question', text);
  await pressButton('Send');
}

export function buildConversation({ thread, question, answer }) {
  return { thread, messages: [question, answer] };
}
