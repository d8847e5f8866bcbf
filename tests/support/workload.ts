// A full-sized visit as a phone sends it: 30 answers, six of them photos.
import { hash, randomInt, randomUUID } from 'node:crypto';
import { answerId, type FieldDef, type FieldKind, mediaIdFor, type Step } from '@field-service/domain';

export const PHOTOS_PER_JOB = 6;

const KINDS: [FieldKind, number][] = [
  ['gps', 1],
  ['photo', PHOTOS_PER_JOB],
  ['number', 8],
  ['choice', 9],
  ['checkbox', 2],
  ['text', 4],
];
const OPTIONS = ['good', 'worn', 'damaged', 'missing'];
const WORDS =
  'door gasket fan motor cleaned noisy owner asked about shelf lamp replaced loose plug drain blocked coil dusty'.split(
    ' ',
  );

export const FULL_FORM: Step[] = KINDS.map(([kind, count]) => ({
  id: kind,
  title: { en: kind },
  fields: Array.from({ length: count }, (_, index) => ({
    key: `${kind}_${index}`,
    kind,
    label: { en: `${kind} ${index}` },
    required: true,
    ...(kind === 'choice' && { options: OPTIONS }),
    ...(kind === 'number' && { min: 0, max: 480, healthy: [{ min: 207, max: 253 }] }),
  })),
}));

/** A photo that is only declared has no `bytes`. */
export type Photo = { sha256: string; sizeBytes: number; bytes?: Buffer };
export const photoOf = (bytes: Buffer): Photo => ({ bytes, sizeBytes: bytes.length, sha256: hash('sha256', bytes) });
const unsentPhoto = (): Photo => ({ sizeBytes: randomInt(280_000, 320_000), sha256: hash('sha256', randomUUID()) });

export type FullVisit = ReturnType<typeof makeVisit>;

export function makeVisit(
  jobId: string,
  deviceId: string,
  photos: Photo[] = Array.from({ length: PHOTOS_PER_JOB }, unsentPhoto),
) {
  let updatedAt = Date.now() - randomInt(3_600_000, 30_000_000);
  let rev = 100_000_000 + randomInt(10_000);
  const place = { lat: 12.97 + randomInt(20_000) / 1e7, lng: 77.59 + randomInt(20_000) / 1e7 };
  const files = new Map<string, Buffer>();
  const media: object[] = [];
  function answer({ kind, key: fieldKey }: FieldDef): unknown {
    if (kind === 'gps') return { ...place, accuracyM: randomInt(4, 40), capturedAt: updatedAt };
    if (kind === 'number') return randomInt(2060, 2540) / 10;
    if (kind === 'choice') return OPTIONS[randomInt(OPTIONS.length)];
    if (kind === 'text') return Array.from({ length: randomInt(2, 9) }, () => WORDS[randomInt(WORDS.length)]).join(' ');
    if (kind === 'checkbox') return true;
    const id = mediaIdFor(jobId, randomUUID());
    const { bytes, ...photo } = photos[media.length] as Photo;
    if (bytes) files.set(id, bytes);
    media.push({ id, jobId, fieldKey, kind, mime: 'image/jpeg', ...photo, capturedAt: updatedAt, ...place });
    return [id];
  }
  const answers = FULL_FORM.flatMap((step) => step.fields).map((field) => {
    updatedAt += randomInt(2000, 40_000);
    return {
      id: answerId(jobId, field.key),
      jobId,
      fieldKey: field.key,
      value: JSON.stringify(answer(field)),
      round: 1,
      deviceId,
      rev: ++rev,
      updatedAt,
    };
  });
  const job = {
    id: jobId,
    status: 'submitted',
    round: 1,
    currentStep: 5,
    submittedAt: updatedAt,
    deviceId,
    rev: ++rev,
  };
  const rows = (updated: object[]) => ({ created: [], updated, deleted: [] });
  return {
    job,
    answers,
    media,
    files,
    push: { changes: { jobs: rows([job]), answers: rows(answers), media_items: rows(media) } },
  };
}
