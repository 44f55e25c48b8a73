import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { FileAdapter } from '@/adapters';

const MAX_PHOTO_SIDE = 1600;
const MAX_PHOTO_BYTES = 1_000_000;
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

/** Converts any format that the phone can read, HEIC included, and returns the JPEG's URI. */
export async function compressPhoto(uri: string, files: FileAdapter): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE) {
    const size =
      image.width > image.height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE };
    image = await context.resize(size).renderAsync();
  }
  let compressedUri = uri;
  for (const compress of JPEG_QUALITIES) {
    compressedUri = (await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri;
    if ((await files.createUploadPart(compressedUri)).size <= MAX_PHOTO_BYTES) break;
  }
  return compressedUri;
}
