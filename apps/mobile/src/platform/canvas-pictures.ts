// Browsers only. They go on holding some 11 MB for each whole photo that an image element has shown, however small
// it was drawn, so photos are decoded here and shown as smaller copies.

export async function drawWithin(photo: ImageBitmapSource, longestSide: number): Promise<OffscreenCanvas> {
  const picture = await createImageBitmap(photo);
  const scale = Math.min(1, longestSide / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(Math.round(picture.width * scale), Math.round(picture.height * scale));
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser has no memory left for a picture.');
  pen.imageSmoothingQuality = 'medium';
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return canvas;
}

export function releaseCanvas(canvas: OffscreenCanvas): void {
  canvas.width = 0;
}

export async function smallCopy(photo: ImageBitmapSource, longestSide: number): Promise<Blob> {
  const canvas = await drawWithin(photo, longestSide);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }).finally(() => releaseCanvas(canvas));
}
