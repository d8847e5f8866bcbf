// Jobs on their way through QC, and all that a reviewer can be warned of.

import { HOUR, pointOf } from '@field-service/domain';
import { rescheduleJob } from '../../jobs/assignment.ts';
import { drawSample } from '../sample-files.ts';
import { failedVisit, type Team } from '../sample-team.ts';

const SHUT = failedVisit('shop_closed', 'The shutters were down.');

async function addRounds(team: Team): Promise<void> {
  const { services, ops, day } = team;
  await team.addJobAt('Palm Street Grocers', 'amc', { inDays: -3 });
  const postponed = await team.addJobAt('Airport Road Snacks');
  await services.write((tx) => rescheduleJob(tx, ops.id, postponed, day(5)));
  await team.visit(await team.addJobAt('Silver Spoon'), { submit: false });
  await team.visit(await team.addJobAt('Hilltop Provisions'), { ...SHUT, filesOnTheirWay: true });
  // The server keeps a submission that breaks its form's rules as a draft.
  await team.visit(await team.addJobAt('Red Brick Bakery'), { given: { supply_v: 2300 }, isContested: true });

  const notes = { fieldNotes: JSON.stringify({ shopfront: 'The name board is cut off.' }) };
  for (const [name, mends] of [
    ['Clock Tower Juices', null],
    ['Green Park Dairy', { ...SHUT, submit: false }],
    ['Jubilee Medicals', failedVisit('shop_closed', 'Closed for a wedding until Monday.')],
  ] as const) {
    const job = await team.addJobAt(name);
    await team.visit(job, SHUT);
    await team.decide(job, 'Please show the name of the shop.', notes);
    if (mends) await team.visit({ ...job, round: 2 }, mends);
  }
}

async function addFlags(team: Team): Promise<void> {
  const now = team.services.now();
  await team.visit(await team.addJobAt('Lake Road Supermarket'), {
    serial: 'VC-OTHER-9',
    given: { supply_v: 188, earthing: 'none', result: 'needs_workshop' },
    spoken: ['voice'],
  });
  const far = { lat: 17.3, lng: 78.4, accuracyM: 240, mocked: true, capturedAt: now };
  await team.visit(await team.addJobAt('Night Owl Pan Shop'), {
    given: { ...failedVisit('unsafe', 'Live wires hang behind the cooler.').given, gps: far },
    clockOffsetMs: 3 * HOUR,
  });

  const photos = { shopfront: await drawSample() };
  for (const name of ['East Gate Stores', 'West Gate Stores'])
    await team.visit(await team.addJobAt(name), { ...failedVisit('owner_refused', 'Come back next week.'), photos });

  const noPin = { lat: null, lng: null, addressText: '' };
  const notFound = failedVisit('shop_not_found', 'Nobody in the street knows it.');
  await team.visit(await team.addJob('recce', await team.addOutlet('Sri Sai Traders', noPin)), notFound);
  const pinned = await team.addJob('recce', await team.addOutlet('Moonlight Sweets', noPin));
  await team.visit(pinned, SHUT);
  await team.decide(pinned, '', { movePin: 1 });

  const known = await team.addOutlet('Ganesh Stores');
  const added = await team.addOutletInField(known.name, { ...pointOf(known), accuracyM: 150 });
  await team.visit(await team.startInField('recce', added), SHUT);
}

export async function addReviewStories(team: Team): Promise<void> {
  await addRounds(team);
  await addFlags(team);
}
