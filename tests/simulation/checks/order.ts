// Which of two edits stands, and the order of messages.
import assert from 'node:assert/strict';
import type { Answer } from '@field-service/domain';
import type { ServerRecord } from '../server-record.ts';
import type { World } from '../world.ts';
import { same } from './same.ts';

type Stored = Omit<Answer, 'id' | 'jobId'>;

const listOf = (answers: Record<string, Stored>): Stored[] =>
  Object.entries(answers).map(([fieldKey, answer]) => ({ ...answer, fieldKey }));

/** Each job's form as it went to QC and as it stands, with the answers that had lost to others by then. */
function formsOf({ jobs, audit }: ServerRecord): { jobId: string; answers: Stored[]; losers: Stored[] }[] {
  return jobs.flatMap(({ id: jobId, answers }) => {
    const forms = [];
    let losers: Stored[] = [];
    for (const { action, detail } of audit.filter(({ targetId }) => targetId === jobId)) {
      if (action === 'job.answers_superseded') losers = [...losers, ...detail.losers];
      if (action === 'job.queued') forms.push({ jobId, answers: listOf(detail.answers), losers });
    }
    return [...forms, { jobId, answers: listOf(JSON.parse(answers)), losers }];
  });
}

/** On one device: apart from what came too late, what stands is some device's last value. */
function checkLastValues(world: World, { jobs, lateWork }: ServerRecord): void {
  const values = world.ledger.entries().map(({ value }) => value);
  for (const job of jobs.filter(({ id }) => !world.restored && !lateWork.some(({ jobId }) => jobId === id))) {
    for (const [fieldKey, { value }] of Object.entries<Stored>(JSON.parse(job.answers))) {
      const standing = `${job.id}.${fieldKey} ${value}`;
      assert(values.includes(standing), `Out of order: ${standing} beat a later edit.`);
    }
  }
}

/** Between devices whose clocks were right, no answer loses to one that was truly typed before it. */
function checkLaterWins({ witness, clock, note }: World, record: ServerRecord): void {
  for (const { jobId, answers, losers } of formsOf(record)) {
    for (const standing of answers) {
      const name = `${jobId}.${standing.fieldKey}`;
      assert(standing.updatedAt <= clock.now(), `${name} is dated in the future, so that nothing can beat it.`);
      const typings = witness.typings.filter(({ row }) => row.id === name);
      if (typings.some(({ clockIsRight }) => !clockIsRight)) continue;
      const typingOf = ({ value, rev }: Stored) =>
        typings.findLast(({ row }) => row.value === value && row.rev === rev && row.round === standing.round);
      const winner = typingOf(standing);
      for (const loser of losers.filter(({ fieldKey }) => fieldKey === standing.fieldKey).map(typingOf)) {
        if (!winner || !loser || loser.device === winner.device) continue;
        note('contestedAnswers');
        assert(loser.at <= winner.at, `The earlier answer won: ${name} is ${standing.value}, not ${loser.row.value}.`);
      }
    }
  }
}

function checkMessages(world: World, { messages }: ServerRecord): void {
  // After a restore, a user's second phone sends their texts again, but a clip must wait for the phone that recorded it.
  const written = world.ledger
    .entries()
    .filter(({ kind, row }) => kind === 'message' && !(world.restored && row.voiceId));
  // One for a job that is no longer its writer's is stored in the writer's own channel.
  const storedIn = new Map(messages.map(({ id, conversationId }) => [id, conversationId]));
  const threads = Map.groupBy(written, ({ account, row }) =>
    [account.name, row.conversationId, storedIn.get(row.id as string)].join(),
  );
  for (const thread of threads.values()) {
    const ids = thread.map(({ row }) => row.id).filter((id) => storedIn.has(id as string));
    same(
      'Out of order',
      messages.map(({ id }) => id).filter((id) => ids.includes(id)),
      ids,
    );
  }
}

export function checkOrder(world: World, record: ServerRecord): void {
  checkLastValues(world, record);
  checkLaterWins(world, record);
  checkMessages(world, record);
}
