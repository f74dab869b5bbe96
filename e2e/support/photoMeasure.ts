import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

export const PHOTO_SIZE = { width: 600, height: 600 };

/** Returns a JPEG of a 420 px koi from x = 90, and a 100 px card from x = 90, for a file chooser. */
export async function createMeasurePhoto() {
  const fish = await sharp(await readFile('assets/koi/kohaku.webp'))
    .rotate(-90)
    .toBuffer();
  const fishLayer = await sharp(fish)
    .trim()
    .resize({ width: 420 })
    .toBuffer({ resolveWithObject: true });
  const buffer = await sharp({
    create: { ...PHOTO_SIZE, channels: 3, background: '#1868B4' },
  })
    .composite([
      {
        input: fishLayer.data,
        left: 90,
        top: 240 - Math.round(fishLayer.info.height / 2),
      },
      {
        input: {
          create: {
            width: 100,
            height: 63,
            channels: 3,
            background: '#E5E7EB',
          },
        },
        left: 90,
        top: 400,
      },
    ])
    .jpeg()
    .toBuffer();
  return { name: 'koi.jpg', mimeType: 'image/jpeg', buffer };
}

/** Presses the handle called `label` and moves it to an image pixel, without releasing it. */
export async function holdHandleAt(page, label, { x, y }, image = PHOTO_SIZE) {
  const handle = page.getByRole('img', { name: label });
  await handle.hover();
  const canvas = await page.getByTestId('measure-canvas').boundingBox();
  const box = await handle.boundingBox();
  const scale = Math.min(
    canvas.width / image.width,
    canvas.height / image.height
  );
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(
    canvas.x + canvas.width / 2 + (x - image.width / 2) * scale,
    canvas.y + canvas.height / 2 + (y - image.height / 2) * scale,
    { steps: 6 }
  );
}

export async function dragHandleTo(page, label, pixel, image = PHOTO_SIZE) {
  await holdHandleAt(page, label, pixel, image);
  await page.mouse.up();
}
