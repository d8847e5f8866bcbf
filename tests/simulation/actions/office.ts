// What operations do.
import { addDays, generalConversationId, jobConversationId, type Session } from '@field-service/domain';
import { decodeJwt } from 'jose';
import { formOf, NEARLY_DUE } from '../company.ts';
import { type Hand, pick, type Turn } from './turn.ts';

const technicianOf = ({ world, who }: Turn) => pick(world.technicians, who) as Session;

const standingUnits = async ({ world }: Turn) => (await world.list('equipment')).filter(({ outletId }) => outletId);

async function changeJob({ world, what }: Turn, change: object): Promise<void> {
  const { id } = pick(await world.list('jobs'), what);
  world.witness.changedJobs.add(id);
  await world.asOps('/api/jobs/changes', { ...change, jobs: { ids: [id] } });
}

export const OFFICE_ACTIONS = {
  async assign(turn: Turn) {
    const outlets = await turn.world.list('outlets');
    await turn.world.server.addJob(technicianOf(turn), outlets[turn.what % 2 ? 0 : 1]);
  },

  async assignOnUnit(turn: Turn) {
    const { world, what, how } = turn;
    const unit = pick(await standingUnits(turn), what);
    const outlet = (await world.list('outlets')).find(({ id }) => id === unit?.outletId);
    const jobType = how % 2 ? 'relocation' : 'amc';
    if (outlet) await world.server.addJob(technicianOf(turn), outlet, { jobType, equipmentId: unit.id });
  },

  reassign: (turn: Turn) => changeJob(turn, { action: 'reassign', assigneeId: technicianOf(turn).user.id }),
  cancel: (turn: Turn) => changeJob(turn, { action: 'cancel' }),

  publish({ world, how, serial }: Turn) {
    const jobType = how % 4 === 3 ? 'relocation' : 'amc';
    return world.server.publish(jobType, formOf(jobType, `new_${serial}`));
  },

  /** To the north, the south, both or none. */
  changeRegions({ world, who, how }: Turn) {
    const { user } = pick(world.staff, who) as Session;
    const [north, south] = world.regionIds;
    const regionIds = pick([[north], [south], [north, south], [south], [south, north], []], how);
    return world.asOps(`/api/users/${user.id}`, { ...user, active: true, regionIds }, 'PUT');
  },

  /** The name sorts first, so that technicians often choose it as a destination. */
  addOutlet: ({ world, how, serial }: Turn) =>
    world.asOps('/api/outlets', {
      name: `Kiosk ${serial}`,
      regionId: pick(world.regionIds, how),
      lat: null,
      lng: null,
    }),

  /** Gives it a new address, and mostly the other region too. */
  async editOutlet({ world, what, how, serial }: Turn) {
    const outlet = pick(await world.list('outlets'), what);
    const regionId = how % 4 > 0 ? world.regionIds.find((id) => id !== outlet.regionId) : outlet.regionId;
    await world.asOps(
      `/api/outlets/${outlet.id}`,
      { ...outlet, regionId, addressText: `${serial} High Street` },
      'PUT',
    );
  },

  async addUnit({ world, what, serial }: Turn) {
    const outletId = pick(await world.list('outlets'), what).id;
    await world.asOps('/api/equipment', { serial: `LATER-${serial}`, model: 'Cooler', status: 'in_service', outletId });
  },

  /** Changes its model, and mostly moves it too: to another outlet, or out of service. */
  async editUnit({ world, what, how, serial }: Turn) {
    const unit = pick(await world.list('equipment'), what);
    const outlet = pick(await world.list('outlets'), how >> 2);
    const outletId = how % 4 === 0 ? unit.outletId : how % 8 === 1 ? null : outlet.id;
    const status = outletId ? 'in_service' : 'removed';
    if (outletId !== unit.outletId) world.witness.movedUnits.add(unit.id);
    await world.asOps(`/api/equipment/${unit.id}`, { ...unit, model: `Cooler ${serial}`, outletId, status }, 'PUT');
  },

  /** Its first job is created at once, or on the next day. */
  async setContract(turn: Turn) {
    const { world, what, how } = turn;
    const unit = pick(await standingUnits(turn), what);
    if (!unit) return;
    const assigned = async () => (await world.list('jobs')).filter(({ status }) => status === 'assigned');
    const before = await assigned();
    await world.asOps('/api/contracts', {
      units: { ids: [unit.id] },
      assigneeId: technicianOf(turn).user.id,
      intervalDays: 30,
      nextDue: addDays(NEARLY_DUE, -(how % 2)),
      endsOn: null,
    });
    // A new date cancels the job of the old one, which is the office's change as much as Cancel is.
    const left = new Set((await assigned()).map(({ id }) => id));
    for (const { id, equipmentId } of before)
      if (equipmentId === unit.id && !left.has(id)) world.witness.changedJobs.add(id);
  },

  signDeviceOut: ({ world, account }: Hand) =>
    world.asOps(`/api/sessions/${decodeJwt(account.session.token).jti}`, undefined, 'DELETE'),

  async opsMessage(turn: Turn) {
    const { world, what, how, serial } = turn;
    const conversationId =
      how % 2
        ? jobConversationId(pick(await world.list('jobs'), what).id)
        : generalConversationId(technicianOf(turn).user.id);
    await world.asOps('/messages', {
      id: `ops-${serial}`,
      conversationId,
      text: `ops ${serial}`,
      sentAt: world.clock.now(),
    });
  },
};
