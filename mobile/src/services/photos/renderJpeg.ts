import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.82;

/** Decodes the image upright and saves only its pixels to a temporary file, whose URI it returns. */
export async function renderJpeg(sourceUri: string, maxEdgePx: number): Promise<string> {
  // Unlike `resize`, these options never enlarge an image.
  const context = ImageManipulator.manipulate(sourceUri, { maxWidth: maxEdgePx, maxHeight: maxEdgePx });
  try {
    const image = await context.renderAsync();
    const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return (await saving.finally(() => image.release())).uri;
  } finally {
    context.release();
  }
}
