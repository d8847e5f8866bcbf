// The people, places and forms with which every run begins.
import { addDays, type FieldDef, type Step } from '@field-service/domain';
import { SHORT_FORM, type TestServer } from '@field-service/server/testing';

export const FIRST_DAY = '2027-01-06';

const OWN_FIELDS: Record<'amc' | 'relocation', FieldDef> = {
  amc: {
    key: 'verdict',
    kind: 'choice',
    role: 'verdict',
    label: { en: 'Verdict' },
    required: false,
    options: ['working', 'needs_another_visit'],
  },
  relocation: { key: 'destination', kind: 'outlet', role: 'destination', label: { en: 'New outlet' }, required: true },
};

/** Each later version has a text field that no other has. */
export function formOf(jobType: keyof typeof OWN_FIELDS, newKey?: string): Step[] {
  const added: FieldDef[] = newKey ? [{ key: newKey, kind: 'text', label: { en: newKey }, required: false }] : [];
  return [...SHORT_FORM, { id: 'finish', title: { en: 'Finish' }, fields: [OWN_FIELDS[jobType], ...added] }];
}

/** A day further off than a contract plans, so that its job is created on the next. */
export const NEARLY_DUE = addDays(FIRST_DAY, 15);

/** Two regions, two technicians with a job on a unit each, two supervisors, and a contract for the northern unit. */
export async function foundCompany(server: TestServer) {
  for (const jobType of ['amc', 'relocation'] as const) await server.publish(jobType, formOf(jobType));
  const outlets = [
    await server.addOutlet({ name: 'North 1' }),
    await server.addOutlet({ name: 'South 1', region: 'South', lat: 8 }),
    await server.addOutlet({ name: 'North 2', lat: 14 }),
  ];
  const asha = await server.addUser('technician', { name: 'Asha' });
  const bala = await server.addUser('technician', { name: 'Bala', regions: ['North', 'South'] });
  const north = await server.addUser('supervisor', { name: 'North' });
  const both = await server.addUser('supervisor', { name: 'Both', regions: ['North', 'South'] });
  const ops = await server.addUser('ops');

  async function post(url: string, payload: object): Promise<{ id: string }> {
    const reply = await server.app.inject({
      method: 'POST',
      url,
      payload,
      headers: { authorization: `Bearer ${ops.token}` },
    });
    if (reply.statusCode !== 200) throw new Error(`${url}: ${reply.body}`);
    return reply.json();
  }
  const unitIds: string[] = [];
  for (const [index, technician] of [asha, bala].entries()) {
    const outlet = outlets[index];
    const unit = { serial: `FIRST-${index}`, model: 'Cooler', status: 'in_service', outletId: outlet.id };
    const { id } = await post('/api/equipment', unit);
    unitIds.push(id);
    await server.addJob(technician, outlet, { equipmentId: id });
  }
  await post('/api/contracts', {
    units: { ids: [unitIds[0]] },
    assigneeId: asha.user.id,
    intervalDays: 30,
    nextDue: NEARLY_DUE,
    endsOn: null,
  });
  return { asha, bala, north, both, ops, regionIds: [outlets[0].regionId, outlets[1].regionId] };
}
