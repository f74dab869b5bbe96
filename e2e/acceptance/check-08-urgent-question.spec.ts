import { createAccount } from '../support/accounts';
import { BERLIN } from '../support/advisor';
import {
  expect,
  getButton,
  getField,
  getText,
  test,
} from '../support/fixtures';

test('an urgent question gets an answer and a "Call a vet" card that leads to vets', async ({
  openPhone,
}) => {
  const page = await openPhone({
    account: await createAccount(),
    path: '/advisor',
    ...BERLIN,
  });
  await getButton(page, 'Ask a question').click();

  await getField(page, 'Ask a question').fill('fish gasping, lying on bottom');
  await getButton(page, 'Send').click();

  await expect(
    page.getByRole('heading', { name: 'Treat this as an emergency' })
  ).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Call a vet' })
  ).toBeInViewport();
  await getButton(page, 'Find a fish vet nearby').click();
  await expect(getText(page, 'Fischpraxis am Kanal')).toBeVisible();
});
