// The most that the API's limits allow, many times at once, against a server that is a process of its own.
import { hash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { answerId, idOfKey, LIMITS, type Step } from '@field-service/domain';
import { createTestStorage, startTestServer } from '@field-service/server/testing';
import sharp from 'sharp';
import { connectAs, pushVisit } from './api-client.ts';
import { sampleFile } from './sample-files.ts';
import { spawnServer } from './server-process.ts';

const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));
const atOnce = <Result>(count: number, work: (index: number) => Promise<Result>) => Promise.all(times(count, work));

/** The largest form there can be: 1,800 fields, of which the first 60 take photos. */
const LARGEST_FORM: Step[] = times(30, (step) => ({
  id: `step_${step}`,
  title: { en: `Step ${step}` },
  fields: times(60, (field) => ({
    key: step === 0 ? `photo_${field}` : `text_${(step - 1) * 60 + field}`,
    kind: step === 0 ? 'photo' : 'text',
    label: { en: `Field ${field}` },
    required: false,
  })),
}));

const noisePicture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'grey', noise: { type: 'gaussian', sigma: 40 } } });

/** Small as a file, but it is decoded whole: four channels at two bytes each, for as many pixels as are allowed. */
const costliestJpeg = (): Promise<Buffer> =>
  sharp({ create: { width: 5000, height: 5000, channels: 3, background: 'orange' } })
    .toColourspace('cmyk')
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();

type LoadedServer = Awaited<ReturnType<typeof startLoadedServer>>;

/** A server that is killed if it passes `capMb` of memory. Only Linux tells a process's peak. */
export async function startLoadedServer(capMb: number) {
  const { environment, remove } = await createTestStorage();
  const setUp = await startTestServer(environment);
  await setUp.publish('amc', LARGEST_FORM);
  const [technician, ops, outlet] = [
    await setUp.addUser('technician'),
    await setUp.addUser('ops'),
    await setUp.addOutlet(),
  ];
  const jobIds = await atOnce(60, () => setUp.addJob(technician, outlet));
  await setUp.close();
  const server = await spawnServer(environment);
  let peakMb = 0;
  function getPeakMb(): number {
    const status = readFileSync(`/proc/${server.pid}/status`, 'utf8');
    peakMb = Math.round(Number(status.match(/VmHWM:\s+(\d+)/)?.[1]) / 1024);
    return peakMb;
  }
  const watch = setInterval(() => {
    if (getPeakMb() <= capMb) return;
    clearInterval(watch);
    console.error(`The server was killed at ${peakMb} MB.`);
    void server.stop();
  }, 50);
  const [phone, office] = [connectAs(server, technician), connectAs(server, ops)];

  /** Submits a job with copies of one photo and of one text, and returns what uploads the photos. */
  async function submit({ photo = Buffer.alloc(0) as Buffer, photos = 0, text = '', texts = 0 }) {
    const jobId = jobIds.pop() as string;
    const file = { jobId, kind: 'photo', mime: 'image/jpeg', sizeBytes: photo.length, sha256: hash('sha256', photo) };
    const media = times(photos, (index) => ({
      ...file,
      id: randomUUID(),
      fieldKey: `photo_${Math.floor(index / LIMITS.photosPerField)}`,
      capturedAt: 1,
    }));
    const stamp = { round: 1, deviceId: 'phone', rev: 1, updatedAt: 1 };
    const answers = [
      ...[...Map.groupBy(media, ({ fieldKey }) => fieldKey)].map(([key, items]) => [key, items.map(({ id }) => id)]),
      ...times(texts, (index) => [`text_${index}`, text]),
    ].map(([fieldKey, value]) => ({
      ...stamp,
      id: answerId(jobId, fieldKey as string),
      jobId,
      fieldKey,
      value: JSON.stringify(value),
    }));
    const push = (table: string, updated: object[]) =>
      pushVisit(phone, JSON.stringify({ changes: { [table]: { updated } } }));
    for (let start = 0; start < answers.length; start += 300) await push('answers', answers.slice(start, start + 300));
    await push('media_items', media);
    await push('jobs', [{ id: jobId, status: 'submitted', ...stamp }]);
    const upload = (id: string) => phone.send('PUT', `/media/files?ids=${id}`, photo, 'application/octet-stream');
    for (let start = 0; start < photos; start += 200)
      await Promise.all(media.slice(start, start + 200).map(({ id }) => upload(id)));
    return { jobId, keys: media.map(({ id }) => `jobs/${jobId}/${id}.jpg`) };
  }

  async function approve(targetId: string): Promise<void> {
    const decision = { id: targetId, targetType: 'job', targetId, round: 1, decision: 'approved', decidedAt: 1 };
    await pushVisit(office, JSON.stringify({ changes: { qc_decisions: { updated: [decision] } } }));
  }

  return {
    url: server.url,
    tokens: { phone: technician.token, office: ops.token },
    phone,
    office,
    submit,
    approve,
    getPeakMb,
    /** Reads a reply to its end, and keeps none of it. */
    async read(path: string): Promise<void> {
      for await (const _ of await office.open('GET', path));
    },
    async [Symbol.asyncDispose]() {
      clearInterval(watch);
      await server.stop();
      await remove();
    },
  };
}

/** For input that is refused, which must cost no more than what is taken. */
async function sendBad({ url, tokens }: LoadedServer, path: string, body: string): Promise<void> {
  const headers = { authorization: `Bearer ${tokens.office}`, 'content-type': 'application/json' };
  const response = await fetch(url + path, { method: 'POST', headers, body });
  await response.body?.pipeTo(new WritableStream());
  if (response.status >= 500) throw new Error(`${path}: ${response.status}`);
}

/** Each takes a size: how many of its requests run at once, or how much one of them holds. */
export const HEAVY_LOADS = {
  uploadsOf10Mb: (server, count) =>
    server.submit({ photo: sampleFile('image/jpeg', LIMITS.mediaBytes), photos: count }),

  async repeatedUploadsOf10Mb({ submit, phone }, count) {
    const photo = sampleFile('image/jpeg', LIMITS.mediaBytes);
    const ids = (await submit({ photo, photos: 1 })).keys.map(idOfKey);
    await atOnce(count, () => phone.send('PUT', `/media/files?ids=${ids}`, photo, 'application/octet-stream'));
  },

  async documentsOf100Mb({ office }, count) {
    const pdf = Buffer.alloc(LIMITS.documentBytes, '%PDF-1.7\n');
    await atOnce(count, () => office.send('POST', '/api/documents?title=Manual', pdf, 'application/pdf'));
  },

  async thumbnailsOf25Megapixels({ submit, office, read }, count) {
    const { keys } = await submit({ photo: await costliestJpeg(), photos: 1 });
    const { downloads } = await office.post<{ downloads: [{ url: string }] }>('/media/download-urls', { keys });
    await atOnce(count, () => read(`${downloads[0].url}&thumbnail`));
  },

  async reportsOf20Photos({ submit, approve, read }, count) {
    const { jobId } = await submit({ photo: await noisePicture(1920, 1440).jpeg().toBuffer(), photos: 20 });
    await approve(jobId);
    await atOnce(count, (index) => read(index % 2 ? `/reports/${jobId}` : '/api/reports/en'));
  },

  async photosInOneReport({ submit, approve, read }, photos) {
    const { jobId } = await submit({ photo: await noisePicture(1000, 750).jpeg().toBuffer(), photos });
    await approve(jobId);
    await read(`/reports/${jobId}`);
  },

  async longAnswersInOneReport({ submit, approve, read }, texts) {
    const text = times(800, (index) => `w${index}`)
      .join(' ')
      .slice(0, LIMITS.textLength);
    const { jobId } = await submit({ text, texts });
    await approve(jobId);
    await read(`/reports/${jobId}`);
  },

  async pushesOf4Mb(server, count) {
    const rows = (length: number, idLength: number) =>
      times(length, (index) => `{"id":"a.${String(index).padStart(idLength)}"}`);
    const bodies = [
      `{"changes":{},"odd":[${Array(1_300_000).fill('{}')}]}`,
      `{"changes":{},"odd":{${times(399_000, (index) => `"${index.toString(36)}_":0`)}}}`,
      `{"changes":{"answers":{"updated":[${rows(199_000, 6)}]}}}`,
      `{"changes":{"answers":{"updated":[${rows(50_000, 70)}]}}}`,
    ];
    await atOnce(count, (index) => sendBad(server, '/sync/push', bodies[index % bodies.length] as string));
  },

  async formsOf1Mb(server, count) {
    const step = `{"id":"a","title":{"en":"A"},"fields":[],"showIf":{"all":[${Array(49_000).fill('{}')}]}}`;
    await atOnce(count, () => sendBad(server, '/api/templates', `{"jobType":"amc","basedOn":1,"steps":[${step}]}`));
  },

  async importsOf30Mb({ office }, count) {
    const rows = times(LIMITS.importRows, (index) => `Shop ${index},S${index},North,${'Market Road '.repeat(23)}`);
    const csv = `name,code,region,address\n${rows.join('\n')}`;
    await atOnce(count, () => office.send('POST', '/api/imports/outlets?options={"dryRun":true}', csv, 'text/csv'));
  },

  async importsOfManyCells({ office }, count) {
    const rows = times(LIMITS.importRows - 1, (index) => `Shop ${index},North${`,${index % 9000}`.repeat(48)}`);
    const csv = `name,region,${times(48, (index) => `x${index}`)}\n${rows.join('\n')}`;
    await atOnce(count, () => office.send('POST', '/api/imports/outlets?options={"dryRun":true}', csv, 'text/csv'));
  },

  async importsOfEmptyCells(server, count) {
    const csv = `name,region\n${','.repeat(LIMITS.importBytes - 100)}`;
    await atOnce(count, () => sendBad(server, '/api/imports/outlets', csv));
  },
} satisfies Record<string, (server: LoadedServer, size: number) => Promise<unknown>>;
