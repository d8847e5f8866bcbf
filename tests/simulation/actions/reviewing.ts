// What supervisors do on their phones.
import * as client from '@field-service/client';
import type { QcDecision } from '@field-service/domain';
import { OPEN, submit } from './field-work.ts';
import { attempt, type Hand, handOf, pick, pickId } from './turn.ts';

async function decideOn(
  { world, account, phone, serial }: Hand,
  choose: (queue: client.QueueItem[]) => client.QueueItem | undefined,
  decision: QcDecision['decision'],
): Promise<void> {
  const remark = `remark ${serial}`;
  let finished = false;
  await attempt(
    client.getQcQueue(phone).then(async (queue) => {
      const item = choose(queue);
      if (!item) return;
      await client.decide(phone, {
        targetType: item.targetType,
        targetId: item.id,
        round: item.round,
        remark,
        decision,
      });
      finished = true;
    }),
  );
  await world.ledger.enter(account, 'decision', remark, finished);
}

export const SUPERVISOR_ACTIONS = {
  async decide(hand: Hand) {
    const { world, account, phone, what, how } = hand;
    if (how % 5 > 0) phone.sync.request();
    await world.settle();
    if (account.phone)
      await decideOn(handOf(hand, account), (queue) => pick(queue, what), how % 3 > 0 ? 'returned' : 'approved');
  },
};

/** A technician's action, which takes a job all the way to its approval if nothing goes wrong. */
export async function wholeVisit(hand: Hand): Promise<void> {
  const { world, account, phone, how } = hand;
  phone.sync.request();
  await world.settle();
  const jobId = account.phone && (await pickId(hand, 'jobs', OPEN));
  if (!jobId) return;
  await submit(handOf(hand, account), jobId);
  await world.settle();
  const reviewer = world.accounts.find(({ name }) => name === (how % 4 > 0 ? 'both' : 'north'));
  reviewer?.phone?.sync.request();
  await world.settle();
  if (reviewer?.phone)
    await decideOn(handOf(hand, reviewer), (queue) => queue.find(({ id }) => id === jobId), 'approved');
}
