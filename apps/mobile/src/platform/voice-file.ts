import type { MediaMime } from '@field-service/domain';

/** Phones record AAC, which every device plays. */
export async function toPlayableVoice(recorded: Uint8Array): Promise<{ bytes: Uint8Array; mime: MediaMime }> {
  return { bytes: recorded, mime: 'audio/mp4' };
}
