import { addDays, DAY } from '@field-service/domain';
import { expect, test } from 'vitest';
import { createDueJobs } from '../../apps/server/src/lifecycle/contracts.ts';
import { useFleet } from './support.ts';

test("a hand-made visit that settles a contract's date leaves no job to be created for that date", async () => {
  const { server, api, technician, fill, approve, unit, openJobs, today } = await useFleet();
  const outlet = await server.addOutlet();
  const { id } = await api('/equipment', {
    serial: 'VC-001',
    model: 'Visi',
    status: 'in_service',
    outletId: outlet.id,
  });
  const due = addDays(today(), 20);
  await api('/contracts', { units: { ids: [id] }, assigneeId: technician.user.id, intervalDays: 30, nextDue: due });
  await approve(await fill(await server.addJob(technician, outlet, { equipmentId: id, scheduledDate: due }), 'VC-001'));
  expect((await unit('VC-001')).contract.nextDue).toBe(addDays(due, 30));

  async function datesPlannedAfter(days: number): Promise<string[]> {
    server.clock.aheadMs = days * DAY;
    await createDueJobs(server.services);
    return (await openJobs()).map(({ scheduledDate }) => scheduledDate);
  }
  expect(await datesPlannedAfter(10)).toEqual([]);
  expect(await datesPlannedAfter(40)).toEqual([addDays(due, 30)]);
});
