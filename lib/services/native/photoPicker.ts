import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type {
  PhotoPicker,
  PhotoPickResult,
  PickedPhoto,
} from '@/lib/services/types';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.85;

/** Decoding applies the EXIF orientation, and encoding writes no metadata. */
async function resizePhoto(uri: string): Promise<PickedPhoto> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = MAX_EDGE_PX / Math.max(image.width, image.height);
  if (scale < 1) {
    const width = Math.round(image.width * scale);
    image = await ImageManipulator.manipulate(image)
      .resize({ width })
      .renderAsync();
  }
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return { uri: saved.uri, width: saved.width, height: saved.height };
}

async function collectPhotos(
  request: Promise<
    ImagePicker.ImagePickerResult | ImagePicker.ImagePickerErrorResult | null
  >
): Promise<PhotoPickResult> {
  try {
    const result = await request;
    if (result && 'code' in result) return { status: 'unreadable' };
    if (!result?.assets) return { status: 'cancelled' };
    const photos: PickedPhoto[] = [];
    for (const asset of result.assets)
      photos.push(await resizePhoto(asset.uri));
    return { status: 'picked', photos };
  } catch {
    return { status: 'unreadable' };
  }
}

export const nativePhotoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return collectPhotos(ImagePicker.launchCameraAsync());
  },

  choosePhotos: (maxCount) =>
    collectPhotos(
      ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      })
    ),

  recoverPhotos: () => collectPhotos(ImagePicker.getPendingResultAsync()),
};
