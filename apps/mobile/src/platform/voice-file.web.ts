import type { MediaMime } from '@field-service/domain';

/** Browsers record Opus, which iPhones may not play. The encoder is large, so it loads on first use. */
export async function toPlayableVoice(recorded: Uint8Array): Promise<{ bytes: Uint8Array; mime: MediaMime }> {
  const { encodeMp3 } = await import('./mp3-encoding');
  return { bytes: await encodeMp3(recorded), mime: 'audio/mpeg' };
}
