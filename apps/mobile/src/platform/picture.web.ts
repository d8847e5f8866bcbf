import { toByteArray } from 'base64-js';
import { drawWithin, releaseCanvas, smallCopy } from './canvas-pictures';
import type { Picture } from './picture';

const PREVIEW_PX = 800;

/** `source` is a data URL, which is how a browser's camera hands a photo over. */
export async function openPicture(source: string, longestSide: number): Promise<Picture> {
  const original = toByteArray(source.slice(source.indexOf(',') + 1)) as Uint8Array<ArrayBuffer>;
  const canvas = await drawWithin(new Blob([original]), longestSide);
  return {
    async toJpeg(quality) {
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return {
        bytes: new Uint8Array(await jpeg.arrayBuffer()),
        uri: URL.createObjectURL(await smallCopy(canvas, PREVIEW_PX)),
      };
    },
    release: () => releaseCanvas(canvas),
  };
}
