import { LIMITS, SECOND } from '@field-service/domain';
import type { FocusMode } from 'expo-camera';
import type { Exposure, Lens } from './camera';
import { encodeJpeg } from './jpeg-encoding';

const PREVIEW_PX = 800;
/** The longer side of what a browser's camera gives when no size is asked for. */
const UNASKED_PX = 640;
/** A camera that has not changed its size by then is used as it is. */
const RESIZE_WAIT_MS = 5 * SECOND;

/** Keeps focusing. In a browser expo-camera takes its default, `off`, to mean manual focus. */
export const AUTOFOCUS: FocusMode = 'on';

export const videoOf = ({ frame }: Lens): HTMLVideoElement =>
  (frame as unknown as HTMLElement).querySelector('video') as HTMLVideoElement;

/** Reads the video itself, since expo-camera would copy each photo through a 2D canvas. */
export async function expose(lens: Lens): Promise<Exposure> {
  const video = videoOf(lens);
  // Each setting that expo-camera applies, such as the light, replaces our wish for a size, which a browser may then drop.
  if (Math.max(video.videoWidth, video.videoHeight) <= UNASKED_PX) await raiseResolution(lens).catch(() => {});
  const picture = await createImageBitmap(video);
  return {
    async toJpeg(quality) {
      const [jpeg, preview] = await Promise.all([
        encodeJpeg(picture, LIMITS.photoLongestSidePx, quality),
        encodeJpeg(picture, PREVIEW_PX),
      ]);
      return { bytes: new Uint8Array(await jpeg.arrayBuffer()), uri: URL.createObjectURL(preview) };
    },
    release: () => picture.close(),
  };
}

/** Whether the video has a frame of the size that its camera now gives. A phone held upright swaps the sides. */
async function hasCaughtUp(video: HTMLVideoElement, track: MediaStreamTrack): Promise<boolean> {
  const frame = await createImageBitmap(video).catch(() => null);
  if (!frame) return false;
  const { width = 0, height = 0 } = track.getSettings();
  const isFull = frame.width * frame.height >= width * height;
  frame.close();
  return isFull;
}

/**
 * expo-camera asks the browser for no size and gets 640 × 480, at which a rating plate cannot be read. The browser
 * agrees to a new size before the camera has started again with it, so this waits for the first such frame.
 */
export async function raiseResolution(lens: Lens): Promise<void> {
  const video = videoOf(lens);
  const track = video.srcObject instanceof MediaStream && video.srcObject.getVideoTracks()[0];
  if (!track) return;
  const width = LIMITS.photoLongestSidePx;
  await track.applyConstraints({ width: { ideal: width }, height: { ideal: width * 0.75 } });
  const deadline = performance.now() + RESIZE_WAIT_MS;
  while (video.isConnected && performance.now() < deadline && !(await hasCaughtUp(video, track)))
    await new Promise(requestAnimationFrame);
}
