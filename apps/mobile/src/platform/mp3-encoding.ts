import { registerMp3Encoder } from '@mediabunny/mp3-encoder';
import { ALL_FORMATS, BufferSource, BufferTarget, Conversion, Input, Mp3OutputFormat, Output } from 'mediabunny';

registerMp3Encoder();

/** Mono, at a rate fit for speech. Browsers only. */
export async function encodeMp3(recorded: Uint8Array): Promise<Uint8Array> {
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({ source: new BufferSource(recorded), formats: ALL_FORMATS }),
    output: new Output({ format: new Mp3OutputFormat(), target }),
    audio: { numberOfChannels: 1, sampleRate: 32_000, bitrate: 32_000 },
  });
  await conversion.execute();
  return new Uint8Array(target.buffer ?? new ArrayBuffer(0));
}
