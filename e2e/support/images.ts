import sharp from 'sharp';

/** Returns a plain JPEG in the form that `chooseFiles` takes. */
export async function createJpegFile({
  width = 800,
  height = 600,
  background = '#e8c547',
} = {}) {
  const buffer = await sharp({
    create: { width, height, channels: 3, background },
  })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}
