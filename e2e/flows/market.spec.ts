import { callApi, createAccount, createEmail } from '../support/accounts';
import {
  expect,
  getButton,
  getField,
  getText,
  signInWithCode,
  test,
} from '../support/fixtures';
import { createMeasuredKoi, uploadKoiPhoto } from '../support/market';

async function writeMessage(page, text) {
  await getField(page, 'Write a message').fill(text);
  await getButton(page, /^Send$/).click();
  await expect(getField(page, 'Write a message')).toHaveValue('');
}

test('a guest browses, signs in, messages the seller and receives the fish', async ({
  openPhone,
}) => {
  const seller = await createAccount({ display_name: 'Mill Pond Koi' });
  const koiId = await createMeasuredKoi(seller);
  await uploadKoiPhoto(seller, koiId);
  const town = `Town ${koiId.slice(0, 8)}`;
  const buyerEmail = createEmail();

  const sellerPhone = await openPhone({
    account: seller,
    path: `/koi/${koiId}`,
  });
  await getButton(sellerPhone, 'List for sale').click();
  await getField(sellerPhone, 'Price').fill('1.250');
  await getField(sellerPhone, 'Town').fill(town);
  await getButton(sellerPhone, 'Publish').click();
  await expect(getText(sellerPhone, '€1,250')).toBeVisible();
  await sellerPhone.goto('/inbox');

  const buyerPhone = await openPhone({ path: '/market' });
  await getButton(buyerPhone, 'Search').click();
  await buyerPhone.getByRole('searchbox').fill(town);
  await expect(buyerPhone.getByRole('button', { name: /cm, / })).toHaveCount(1);
  await getButton(buyerPhone, town).click();
  await getButton(buyerPhone, 'Message seller').click();
  await signInWithCode(buyerPhone, buyerEmail);
  await writeMessage(buyerPhone, 'Is she still available?');

  await getButton(sellerPhone, /1 unread message/).click();
  await writeMessage(sellerPhone, 'She is. I will transfer her now.');
  await expect(
    getText(buyerPhone, 'She is. I will transfer her now.')
  ).toBeVisible();

  await getButton(sellerPhone, /^Transfer$/).click();
  await getButton(sellerPhone, 'Send transfer').click();
  await getButton(sellerPhone, /^Transfer$/).click();
  await getButton(buyerPhone, 'Accept or decline').click();
  await expect
    .poll(
      async () =>
        (await callApi('GET', `/dev/emails?to=${buyerEmail}`))[0].subject
    )
    .toBe('Mill Pond Koi is handing Hana over to you');
  await getButton(buyerPhone, /^Accept$/).click();
  await getButton(buyerPhone, 'Open Hana').click();

  await expect(getButton(buyerPhone, 'Add measurement')).toBeVisible();
  await expect(getText(sellerPhone, 'Hana has a new keeper.')).toBeVisible();
  const { listings } = await callApi('GET', `/listings?search=${town}`);
  expect(listings).toEqual([]);
});
