import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

async function renderImage(
  source: string | ImageRef,
  size?: { width: number } | { height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/**
 * Resolves to the URI of a smaller copy in the cache directory, or to `null` when the image is
 * small enough. Bitmaps are released at once: the garbage collector does not see their size.
 */
export async function downsizeImage(uri: string, maxDimension: number): Promise<string | null> {
  const original = await renderImage(uri);
  let resized: ImageRef | undefined;
  try {
    if (Math.max(original.width, original.height) <= maxDimension) return null;
    const isLandscape = original.width > original.height;
    resized = await renderImage(
      original,
      isLandscape ? { width: maxDimension } : { height: maxDimension },
    );
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    resized?.release();
    original.release();
  }
}
