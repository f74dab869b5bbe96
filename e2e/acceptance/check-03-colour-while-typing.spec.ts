import {
  expect,
  getButton,
  getField,
  getText,
  test,
} from '../support/fixtures';
import { createAccountWithPond } from '../support/ponds';

const RED_FILL = 'rgb(254, 226, 226)';

test('pH 6.2 turns its field red before saving', async ({ openPhone }) => {
  const { account } = await createAccountWithPond();
  const page = await openPhone({ account });
  await getButton(page, 'Log test').click();

  await getField(page, 'pH').pressSequentially('6.2');

  await expect(page.getByTestId('pH-field')).toHaveCSS(
    'background-color',
    RED_FILL
  );
  await expect(getText(page, 'Too low')).toBeVisible();
});
