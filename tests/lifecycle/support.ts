import { todayOf } from '../../apps/server/src/calendar.ts';
import { pushRows, sendSampleVisit } from '../../apps/server/src/demo/sample-visit.ts';
import { publishStarters } from '../../apps/server/src/templates/starters/publish.ts';
import { useServer } from '../support/phones.ts';

/** A server on the starter forms, with shortcuts for doing and approving visits. */
export async function useFleet() {
  const server = await useServer({ TIME_ZONE: 'UTC' });
  const { services } = server;
  await services.write(publishStarters);
  const [technician, supervisor, ops] = await Promise.all(
    ['technician', 'supervisor', 'ops'].map((role) => server.addUser(role)),
  );
  const api = async (path, body?) => (await server.call(ops, `/api${path}`, body)).body;

  async function fill(jobId, serial, given = {}, more = {}) {
    const job = await server.getJob(jobId);
    await sendSampleVisit(services, {
      job,
      author: technician.user,
      place: { lat: 12.97, lng: 77.59 },
      serial,
      given,
      submit: true,
      ...more,
    });
    return jobId;
  }

  return {
    server,
    technician,
    supervisor,
    ops,
    api,
    fill,
    today: () => todayOf(services),
    /** Does a job, and leaves it in the QC Queue. */
    visit: async (jobType, outlet, serial, given = {}, { equipmentId = null, ...more } = {}) =>
      fill(
        await server.addJob(more.author ? { user: more.author } : technician, outlet, {
          jobType,
          equipmentId,
          scheduledDate: todayOf(services),
        }),
        serial,
        given,
        more,
      ),
    async approve(jobId, more = {}) {
      const { round } = await server.getJob(jobId);
      await pushRows(services, supervisor.user, {
        qc_decisions: [
          {
            id: `${jobId}-${round}`,
            targetType: 'job',
            targetId: jobId,
            round,
            decision: 'approved',
            decidedAt: services.now(),
            ...more,
          },
        ],
      });
      return jobId;
    },
    effectOf: async (jobId) => JSON.parse((await server.getJob(jobId)).effect),
    unit: async (serial) => api(`/equipment/${(await api(`/equipment?search=${serial}`)).rows[0].id}`),
    openJobs: async () => (await api('/jobs?status=assigned')).rows,
  };
}
