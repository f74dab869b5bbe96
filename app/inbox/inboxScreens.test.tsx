import { act, screen, waitFor } from '@testing-library/react-native';
import { respondWithError } from '@/testing/fakeApi';
import { emitSocketEvent } from '@/testing/fakeSocket';
import {
  buildMessage,
  buildThread,
  buildTransfer,
  findLastRequest,
} from '@/testing/market';
import { buildKoi } from '@/testing/records';
import {
  getCurrentRoute,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const THREAD_PATH = '/inbox/threads/thread-1';

describe('inbox', () => {
  function openInbox(threads, api = {}) {
    return renderApp({
      route: 'Inbox',
      api: { 'GET /inbox/threads': { threads, nextCursor: null }, ...api },
    });
  }

  test('a thread shows its listing and unread count', async () => {
    await openInbox([buildThread({ unreadCount: 2 })]);

    expect(
      await screen.findByRole('button', {
        name: /^Canal Koi, Hana, €890, 2 unread messages/,
      })
    ).toBeOnTheScreen();
  });

  test('an incoming transfer opens from the top', async () => {
    await openInbox([], { 'GET /transfers': { transfers: [buildTransfer()] } });

    await pressButton(/Canal Koi is handing Hana over to you/);

    expect(getCurrentRoute().params).toEqual({ transferId: 'transfer-1' });
  });

  test('an empty inbox says so', async () => {
    await openInbox([]);

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('a guest is asked to sign in', async () => {
    await renderApp({ route: 'Inbox', profile: null });

    expect(
      await screen.findByRole('button', { name: 'Sign in or join free' })
    ).toBeOnTheScreen();
  });
});

describe('thread', () => {
  function openThread({
    thread = {},
    messages = [],
    api = {},
    records = {},
  } = {}) {
    return renderApp({
      route: 'InboxThread',
      params: { threadId: 'thread-1' },
      records,
      api: {
        [`GET ${THREAD_PATH}`]: buildThread(thread),
        [`GET ${THREAD_PATH}/messages`]: () => ({ messages }),
        ...api,
      },
    });
  }

  test('a sent message moves from the field to the thread', async () => {
    const messages = [];
    const storeMessage = ({ body }) =>
      (messages[0] = buildMessage({ text: body.text }));
    await openThread({
      messages,
      api: { [`POST ${THREAD_PATH}/messages`]: storeMessage },
    });

    await typeInto('Write a message', 'Hello');
    await pressButton('Send');

    expect(await screen.findByText('Hello')).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
  });

  test('a retry after a failure repeats the text and its idempotency key', async () => {
    const { requests } = await openThread();
    await typeInto('Write a message', 'Hello');

    await pressButton('Send');
    await pressButton('Send');

    const [first, second] = requests.filter(
      ({ route }) => route === `POST ${THREAD_PATH}/messages`
    );
    expect(second.body).toEqual(first.body);
  });

  test('a reply arrives over the socket', async () => {
    const messages = [];
    await openThread({ messages });
    await screen.findByText(/Ikemori handles no payments/);

    messages.push(buildMessage({ text: 'She is.' }));
    act(() => emitSocketEvent('inboxMessage', { message: messages[0] }));

    expect(await screen.findByText('She is.')).toBeOnTheScreen();
  });

  test('opening it marks the latest message as read', async () => {
    const route = `POST ${THREAD_PATH}/read`;

    const { requests } = await openThread({
      thread: { unreadCount: 2 },
      messages: [buildMessage({ number: 2 }), buildMessage()],
      api: { [route]: null },
    });

    await waitFor(() =>
      expect(findLastRequest(requests, route)?.body).toEqual({ number: 2 })
    );
  });

  test('blocking replaces the message field', async () => {
    const thread = buildThread();
    const setBlock = ({ body }) => Object.assign(thread, body);
    await openThread({
      api: {
        [`GET ${THREAD_PATH}`]: () => thread,
        [`PUT ${THREAD_PATH}/block`]: setBlock,
      },
    });

    await pressButton('More actions');
    await pressButton('Block');
    await pressButton('Block');

    expect(await screen.findByText('You blocked Canal Koi.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });

  test('the seller starts a transfer to the buyer', async () => {
    const koi = buildKoi({ status: 'listed' });
    await openThread({
      thread: { isSeller: true, ownKoiId: koi.id },
      records: { koi: [koi] },
    });

    await pressButton('Transfer');

    expect(getCurrentRoute().params).toEqual({
      koiId: koi.id,
      threadId: 'thread-1',
    });
  });

  test('a deleted thread says that it has ended', async () => {
    await openThread({
      api: { [`GET ${THREAD_PATH}`]: respondWithError(404, 'notFound') },
    });

    expect(
      await screen.findByText('This conversation has ended')
    ).toBeOnTheScreen();
  });
});
