import { API_URL } from './environment';

/** Opens `path` as `account` on a phone whose first pull never ends. */
export async function openBeforeFirstPull(openPhone, account, path = '/') {
  const page = await openPhone();
  await page.route(`${API_URL}/sync*`, () => undefined);
  await page.evaluate(
    ({ token, profile }) => {
      localStorage.setItem('sessionToken', token);
      localStorage.setItem('profile', JSON.stringify(profile));
    },
    { token: account.token, profile: account.profile }
  );
  await page.goto(path);
  await page.getByRole('progressbar').first().waitFor();
  return page;
}
