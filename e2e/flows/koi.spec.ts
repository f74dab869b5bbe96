import { Buffer } from 'node:buffer';
import sharp from 'sharp';
import { createAccount } from '../support/accounts';
import { API_URL } from '../support/environment';
import {
  expect,
  getButton,
  getField,
  getText,
  test,
} from '../support/fixtures';
import { addGalleryPhotos, createKoiPhotoFile } from '../support/koi';

async function openKoiWithoutPhotos(openPhone) {
  const account = await createAccount();
  const koiId = await account.createRecord('koi', {
    name: 'Hana',
    variety: 'kohaku',
  });
  const page = await openPhone({ account, path: `/koi/${koiId}` });
  await page.getByRole('tab', { name: 'Photos' }).click();
  return { account, page };
}

function countLoadedImages(locator) {
  return locator
    .locator('img')
    .evaluateAll(
      (images) => images.filter((image) => image.naturalWidth > 0).length
    );
}

test('a koi created offline with two photos, a measurement and a parent appears whole on a second phone', async ({
  openPhone,
}) => {
  const account = await createAccount();
  await account.createRecord('koi', {
    name: 'Hana',
    variety: 'kohaku',
    sex: 'f',
  });
  const phone = await openPhone({ account, path: '/koi' });
  await expect(getButton(phone, /^Hana/)).toBeVisible();
  await phone.context().setOffline(true);

  await getButton(phone, 'Add koi').click();
  await addGalleryPhotos(phone, [
    await createKoiPhotoFile('taishoSanke'),
    await createKoiPhotoFile('taishoSanke', '#123'),
  ]);
  await expect(getButton(phone, 'Remove photo 2')).toBeVisible();
  await getField(phone, 'Name').fill('Momiji');
  await getButton(phone, /^Variety/).click();
  await phone.getByRole('radio', { name: /^Taisho Sanke/ }).click();
  await getField(phone, 'Length').fill('44');
  await getButton(phone, /^Mother/).click();
  await phone.getByRole('radio', { name: /Hana/ }).click();
  await getButton(phone, 'Save koi').click();
  await expect(getText(phone, 'Waiting to sync')).toBeVisible();
  await phone.context().setOffline(false);

  const secondPhone = await openPhone({ account, path: '/koi' });
  await getButton(secondPhone, 'Momiji, Taisho Sanke, 44 cm').click();
  await secondPhone.getByRole('tab', { name: 'Family' }).click();
  await expect(getButton(secondPhone, /Hana.*Mother/)).toBeVisible();
  await secondPhone.getByRole('tab', { name: 'Photos' }).click();
  await expect
    .poll(
      () =>
        countLoadedImages(
          secondPhone.getByRole('button', { name: /^Photo of/ })
        ),
      { timeout: 30_000 }
    )
    .toBe(2);
});

test('a rotated phone photo is stored upright and without its position', async ({
  openPhone,
}) => {
  const { account, page } = await openKoiWithoutPhotos(openPhone);
  const file = await createKoiPhotoFile('kohaku');
  file.buffer = await sharp(file.buffer)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' },
    })
    .toBuffer();

  await addGalleryPhotos(page, [file]);

  const getUrl = async () => (await account.listRecords('photo'))[0]?.url;
  await expect.poll(getUrl).toBeTruthy();
  const response = await fetch(API_URL + (await getUrl()), {
    headers: { Authorization: `Bearer ${account.token}` },
  });
  const { width, height, exif } = await sharp(
    await response.arrayBuffer()
  ).metadata();
  expect({ width, height, exif }).toEqual({
    width: 600,
    height: 800,
    exif: undefined,
  });
});

test('a file that is no image is refused with a message', async ({
  openPhone,
}) => {
  const { page } = await openKoiWithoutPhotos(openPhone);

  await addGalleryPhotos(page, [
    {
      name: 'notes.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('not an image'),
    },
  ]);

  await expect(getText(page, /could not be opened as a photo/)).toBeVisible();
});
