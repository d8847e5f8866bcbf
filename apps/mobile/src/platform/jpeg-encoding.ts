/**
 * Browsers only. They go on holding some 11 MB for each whole photo that an image element or a 2D canvas has drawn,
 * however small, so photos are shrunk as bitmaps and shown as smaller copies.
 */
export async function encodeJpeg(picture: ImageBitmap, longestSide: number, quality = 0.8): Promise<Blob> {
  const scale = Math.min(1, longestSide / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(Math.round(picture.width * scale), Math.round(picture.height * scale));
  const holder = canvas.getContext('bitmaprenderer');
  if (!holder) throw new Error('The browser has no memory left for a picture.');
  holder.transferFromImageBitmap(
    await createImageBitmap(picture, {
      resizeWidth: canvas.width,
      resizeHeight: canvas.height,
      resizeQuality: 'medium',
    }),
  );
  return canvas.convertToBlob({ type: 'image/jpeg', quality }).finally(() => holder.transferFromImageBitmap(null));
}

export async function shrinkJpeg(photo: Blob, longestSide: number): Promise<Blob> {
  const picture = await createImageBitmap(photo);
  return encodeJpeg(picture, longestSide).finally(() => picture.close());
}
