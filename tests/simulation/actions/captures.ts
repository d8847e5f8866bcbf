import { hash } from 'node:crypto';
import { sampleFile } from '../../support/sample-files.ts';
import { attempt, type Hand } from './turn.ts';

/** Some are large enough to go in parts. */
const bytesOf = (mime: 'image/jpeg' | 'audio/mpeg', { serial, how }: Hand): Uint8Array =>
  new Uint8Array(sampleFile(mime, how % 4 === 0 ? 30_000 : 200, serial));

export const photoOf = (hand: Hand) =>
  ({ kind: 'photo', mime: 'image/jpeg', bytes: bytesOf('image/jpeg', hand), place: null }) as const;

export const clipOf = (hand: Hand) =>
  ({ kind: 'voice', mime: 'audio/mpeg', bytes: bytesOf('audio/mpeg', hand), place: null, durationS: 2 }) as const;

/** Saves a capture and enters it in the ledger. Resolves to its media id, if it was saved. */
export async function keep<Capture extends { bytes: Uint8Array }>(
  { world, account }: Hand,
  capture: Capture,
  save: (capture: Capture) => Promise<unknown>,
): Promise<string | undefined> {
  const row = await world.ledger.enter(account, 'file', hash('sha256', capture.bytes), await attempt(save(capture)));
  return row?.id as string | undefined;
}
