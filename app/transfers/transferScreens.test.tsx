import { act, screen } from '@testing-library/react-native';
import { useUpgradeStore } from '@/lib/store/upgrade';
import { createRecord } from '@/lib/sync/writes';
import { respondWithError } from '@/testing/fakeApi';
import {
  buildTransfer,
  findLastRequest,
  TRANSFER_CONTENTS,
} from '@/testing/market';
import { buildKoi, buildPond } from '@/testing/records';
import { pressButton, renderApp, typeInto } from '@/testing/renderApp';

describe('transfer form', () => {
  const koi = buildKoi();
  const outgoing = buildTransfer({
    isIncoming: false,
    toEmail: 'buyer@example.test',
  });

  function openForm(api = {}, isOffline = false) {
    return renderApp({
      route: 'TransferForm',
      params: { koiId: koi.id },
      records: { koi: [koi] },
      isOffline,
      api: {
        [`GET /koi/${koi.id}/transfer-preview`]: TRANSFER_CONTENTS,
        'POST /transfers': outgoing,
        'GET /transfers/transfer-1': outgoing,
        ...api,
      },
    });
  }

  async function submitEmail(email) {
    await screen.findByText('Goes with the fish');
    await typeInto("Recipient's email", email);
    await pressButton('Send transfer');
  }

  function addMeasurement() {
    return act(() =>
      createRecord('measurement', {
        koiId: koi.id,
        date: '2026-06-01',
        lengthCm: 52,
      })
    );
  }

  test('previews what goes with the fish', async () => {
    await openForm();

    expect(await screen.findByText('1,250')).toBeOnTheScreen();
  });

  test('a confirmed transfer is shown as pending', async () => {
    await openForm();

    await submitEmail('buyer@example.test');
    await pressButton('Transfer');

    expect(await screen.findByText('To buyer@example.test')).toBeOnTheScreen();
  });

  test.each([
    ['buyer', /Enter an email address/],
    ['Keeper@example.test', /That is your own address/],
  ])('refuses the address %s', async (email, message) => {
    await openForm();

    await submitEmail(email);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test.each([
    [
      'cannot be sent',
      () => respondWithError(503, 'serviceUnavailable'),
      /Ikemori is busy/,
    ],
    [
      'is refused',
      ({ body }) => ({
        results: [
          {
            id: body.operations[0].id,
            status: 422,
            error: { code: 'invalidInput', details: {} },
          },
        ],
      }),
      /A change to this koi could not sync/,
    ],
  ])(
    'does not start while a change to the koi %s',
    async (_case, answerPush, message) => {
      const { requests } = await openForm({ 'POST /sync': answerPush });
      await submitEmail('buyer@example.test');
      await addMeasurement();

      await pressButton('Transfer');

      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(findLastRequest(requests, 'POST /transfers')).toBeUndefined();
    }
  );

  test('needs a connection', async () => {
    await openForm({}, true);

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Send transfer' })
    ).toBeDisabled();
  });
});

describe('transfer', () => {
  const ponds = [buildPond(), buildPond({ name: 'Quarantine' })];

  /** Each key of `outcomes` is an action, and its value is what the action does to the transfer. */
  function openTransfer(values, outcomes, api = {}) {
    const transfer = buildTransfer(values);
    const actions = Object.entries(outcomes).map(([action, changes]) => [
      `POST /transfers/transfer-1/${action}`,
      () => Object.assign(transfer, changes),
    ]);
    return renderApp({
      route: 'Transfer',
      params: { transferId: 'transfer-1' },
      records: { pond: ponds },
      api: {
        'GET /transfers/transfer-1': () => transfer,
        ...Object.fromEntries(actions),
        ...api,
      },
    });
  }

  test('the recipient accepts into a chosen pond', async () => {
    const { requests } = await openTransfer(
      {},
      { accept: { status: 'accepted', ownKoiId: 'copy' } }
    );

    await pressButton('Put it in: Garden');
    await pressButton('Quarantine', 'radio');
    await pressButton('Accept');

    expect(
      await screen.findByRole('button', { name: 'Open Hana' })
    ).toBeOnTheScreen();
    expect(
      findLastRequest(requests, 'POST /transfers/transfer-1/accept').body
    ).toEqual({ pondId: ponds[1].id });
  });

  test('accepting at the free limit opens the Upgrade sheet', async () => {
    const refusal = respondWithError(402, 'planLimit', { limit: 'koiCount' });
    await openTransfer(
      {},
      {},
      { 'POST /transfers/transfer-1/accept': refusal }
    );

    await pressButton('Accept');

    expect(useUpgradeStore.getState().reason).toBe('koiCount');
  });

  test.each([
    [true, 'Decline', { decline: { status: 'declined' } }, 'Declined'],
    [
      false,
      'Cancel transfer',
      { cancel: { status: 'cancelled' } },
      'Cancelled',
    ],
  ])(
    'with isIncoming %s, "%s" ends it',
    async (isIncoming, label, outcomes, expectedStatus) => {
      await openTransfer({ isIncoming }, outcomes);

      await pressButton(label);
      await pressButton(label);

      expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
    }
  );
});

test('an empty list names the address that receives transfers', async () => {
  await renderApp({ route: 'Transfers' });

  expect(
    await screen.findByText(/Koi sent to keeper@example.test/)
  ).toBeOnTheScreen();
});
