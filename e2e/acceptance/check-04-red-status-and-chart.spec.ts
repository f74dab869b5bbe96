import { expect, getButton, test } from '../support/fixtures';
import { createAccountWithPond, logWaterTest } from '../support/ponds';

test('nitrite 0.8 makes the pond red and shows on its chart', async ({
  openPhone,
}) => {
  const { account } = await createAccountWithPond();
  const page = await openPhone({ account });

  await logWaterTest(page, { Nitrite: '0,8' });

  await getButton(page, 'Back').click();
  await getButton(page, /^Garden.*Act now/).click();
  await getButton(page, 'Charts').click();
  const chart = page.getByTestId('nitriteMgL-chart');
  await chart.getByTestId('chart-point-red').click({ force: true });
  await expect(chart).toContainText(/0\.8\smg\/L/);
});
