import sharp from 'sharp';
import { createAccount } from '../support/accounts';
import {
  chooseFiles,
  expect,
  getButton,
  getField,
  getText,
  test,
} from '../support/fixtures';
import { createMeasurePhoto, dragHandleTo } from '../support/photoMeasure';

async function measurePhoto(openPhone, photo, imageSize = undefined) {
  const account = await createAccount();
  const koiId = await account.createRecord('koi', {
    name: 'Hana',
    variety: 'kohaku',
  });
  const page = await openPhone({ account, path: `/koi/${koiId}/measure` });
  await chooseFiles(page, photo, () =>
    getButton(page, 'Choose from gallery').click()
  );

  await dragHandleTo(page, 'Marker: Start', { x: 90, y: 430 }, imageSize);
  await dragHandleTo(page, 'Marker: End', { x: 190, y: 430 }, imageSize);
  await getField(page, 'Real length').fill('10');
  await getButton(page, 'Next').click();
  await dragHandleTo(page, 'Marker: Nose', { x: 90, y: 200 }, imageSize);
  await dragHandleTo(page, 'Marker: Tail', { x: 510, y: 200 }, imageSize);
  return { account, page, koiId };
}

test('a 10 cm reference at 100 px and a fish at 420 px save 42.0 cm', async ({
  openPhone,
}) => {
  const { account, page, koiId } = await measurePhoto(
    openPhone,
    await createMeasurePhoto()
  );

  await expect(getText(page, '42.0 cm')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => account.listRecords('measurement'))
    .toMatchObject([{ koiId, lengthCm: 42, method: 'photo' }]);
});

test('a rotated phone photo is measured upright', async ({ openPhone }) => {
  const photo = await createMeasurePhoto();
  const uprightSize = { width: 600, height: 900 };
  const upright = await sharp(photo.buffer).extend({ bottom: 300 }).toBuffer();
  // The pixels lie on their side, and EXIF orientation 6 turns them back.
  const buffer = await sharp(upright)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .toBuffer();

  const { page } = await measurePhoto(
    openPhone,
    { ...photo, buffer },
    uprightSize
  );

  await expect(getText(page, '42.0 cm')).toBeVisible();
});

test('pinching magnifies the photo and leaves the result unchanged', async ({
  openPhone,
}) => {
  const { page } = await measurePhoto(
    (options) => openPhone({ ...options, hasTouch: true }),
    await createMeasurePhoto()
  );
  const nose = page.getByRole('img', { name: 'Marker: Nose' });
  const { x: noseXBefore } = await nose.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, spread) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side) => ({
        x: 195 + side * spread,
        y: 480,
        id: side + 1,
      })),
    });

  await sendTouches('touchStart', 30);
  for (let spread = 40; spread <= 120; spread += 10)
    await sendTouches('touchMove', spread);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect
    .poll(async () => (await nose.boundingBox()).x)
    .toBeLessThan(noseXBefore - 50);
  await expect(getText(page, '42.0 cm')).toBeVisible();
});
