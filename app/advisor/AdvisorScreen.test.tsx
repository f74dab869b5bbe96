import { screen } from '@testing-library/react-native';
import { buildExchange, HEADLINE } from '@/testing/advisor';
import {
  ASK_ROUTE,
  THREAD_ROUTE,
  answerQuestion,
  sendQuestion,
  buildConversation,
} from '@/testing/advisorChat';
import { getCurrentRoute, pressButton, renderApp } from '@/testing/renderApp';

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
