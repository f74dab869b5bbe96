import { createAccount } from './accounts';
import { expect, getButton, getField } from './fixtures';

export async function createAccountWithPond(columns = {}) {
  const account = await createAccount(columns);
  const pondId = await account.createRecord('pond', {
    name: 'Garden',
    volumeL: 12000,
  });
  return { account, pondId };
}

/** Logs a test from the Ponds tab, and ends on its detail screen. `values` maps labels to text. */
export async function logWaterTest(page, values) {
  await getButton(page, 'Log test').click();
  for (const [label, text] of Object.entries(values))
    await getField(page, label).fill(text);
  await getButton(page, 'Save test').click();
  await expect(getButton(page, 'Edit test')).toBeVisible();
}
