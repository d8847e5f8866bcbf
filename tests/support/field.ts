import { addCapture, getJobView, setAnswer, submitJob } from '@field-service/client';
import { isWaitingForQc } from '@field-service/domain';
import { usePhone, useServer } from './phones.ts';
import { sampleFile } from './sample-files.ts';

export const photo = (size = 100_000) =>
  ({
    kind: 'photo',
    mime: 'image/jpeg',
    bytes: new Uint8Array(sampleFile('image/jpeg', size)),
    place: { lat: 12.97, lng: 77.59 },
  }) as const;

export const clip = (size = 100_000) =>
  ({ ...photo(0), kind: 'voice', mime: 'audio/mpeg', bytes: new Uint8Array(sampleFile('audio/mpeg', size)) }) as const;

/** A technician with some assigned jobs, and a phone that has synced once. `network.intercept` can stand in its way. */
export async function useField({ jobs = 1, environment = {}, platform = {} } = {}) {
  const server = await useServer(environment);
  await server.publish('amc');
  const technician = await server.addUser('technician');
  const outlet = await server.addOutlet();
  const jobIds = await Promise.all(Array.from({ length: jobs }, () => server.addJob(technician, outlet)));
  const network = { intercept: null };
  const phone = await usePhone(server, technician, {
    fetch: (url, init) =>
      network.intercept?.({ path: new URL(url).pathname, ...init }, () => fetch(url, init)) || fetch(url, init),
    ...platform,
  });
  await phone.sync.run();
  return {
    server,
    technician,
    outlet,
    jobIds,
    jobId: jobIds[0],
    phone,
    network,
    async submit(jobId = jobIds[0], photos = []) {
      const items = [];
      for (const capture of photos) items.push(await addCapture(phone, jobId, 'photo', capture));
      await setAnswer(phone, jobId, 'volts', 230);
      await submitJob(phone, jobId);
      return items;
    },
    isInQc: async (jobId = jobIds[0]) => isWaitingForQc(await server.getJob(jobId)),
    badge: async (jobId = jobIds[0]) => (await getJobView(phone, jobId)).syncState,
    /** Another user's phone, synced once. */
    async phoneOf(who, overrides = {}) {
      const other = await usePhone(server, typeof who === 'string' ? await server.addUser(who) : who, overrides);
      await other.sync.run();
      return other;
    },
  };
}

export const cut = () => Promise.reject(new TypeError('fetch failed'));
