import sharp from 'sharp';
import { chooseFiles, getButton } from './fixtures';

/** Returns a JPEG of a variety's artwork on water, in the form that `chooseFiles` takes. */
export async function createKoiPhotoFile(variety, background = '#1f5f5b') {
  const buffer = await sharp(`assets/koi/${variety}.webp`)
    .rotate(90)
    .flatten({ background })
    .jpeg()
    .toBuffer();
  return { name: `${variety}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Adds `files` through the "Add photo" button. `labels` are the two buttons' names. */
export async function addGalleryPhotos(
  page,
  files,
  labels = ['Add photo', 'Choose from gallery']
) {
  await getButton(page, labels[0]).click();
  await chooseFiles(page, files, () => getButton(page, labels[1]).click());
}
