// What users have made, written down as they make it, to be looked for on the server at the end.
import { type Account, deviceOf } from './account.ts';
import type { ServerRecord } from './server-record.ts';

type Row = Record<string, string | number | null>;

type Kind = {
  /** Finds on a phone the row that holds a value. */
  find: string;
  /** A later entry in the same place replaces an earlier one. */
  place(row: Row, device: string): unknown[];
  isKept(row: Row, record: ServerRecord): boolean;
};

const photoOf = ({ photoId, files }: { photoId?: unknown; files?: unknown }) =>
  photoId ?? (files as Row[] | undefined)?.[0]?.id ?? null;

const KINDS = {
  answer: {
    find: "select * from answers where id || ' ' || value = ?",
    place: ({ id, round }, device) => [device, id, round],
    isKept: ({ jobId, value }, { versionsOf }) =>
      versionsOf(jobId as string).some((version) => version.value === value),
  },
  materials: {
    find: 'select * from material_submissions where note = ?1 or photoId = ?1',
    place: ({ id, round }, device) => [device, id, round],
    isKept: ({ id, note, photoId }, { versionsOf }) =>
      versionsOf(id as string).some((version) => version.note === note && photoOf(version) === photoId),
  },
  file: {
    find: 'select media_items.* from media_items join files using (id) where sha256 = ? and not absent',
    place: ({ id }) => [id],
    isKept: ({ id, sha256 }, { storedHashes }) => storedHashes.get(id as string) === sha256,
  },
  message: {
    // A phone that was wiped gets its user's messages again, but not the sound of their clips.
    find: 'select * from messages where text = ?1 or (voiceId = ?1 and voiceId in (select id from media_items))',
    place: ({ id }) => [id],
    isKept: ({ text, voiceId, authorId }, { messages }) =>
      messages.some((kept) => kept.text === text && kept.voiceId === voiceId && kept.authorId === authorId),
  },
  decision: {
    find: 'select * from qc_decisions where remark = ?',
    place: ({ id }) => [id],
    isKept: ({ id }, { decisions }) => decisions.some((kept) => kept.id === id),
  },
} satisfies Record<string, Kind>;

export type Entry = { kind: keyof typeof KINDS; account: Account; device: string; value: string; row: Row };

export const isKept = ({ kind, row }: Entry, record: ServerRecord): boolean => KINDS[kind].isKept(row, record);

const keyOf = (kind: Entry['kind'], row: Row, account: Account): string =>
  [kind, ...KINDS[kind].place(row, deviceOf(account))].join(' ');

export function createLedger() {
  const entries = new Map<string, Entry>();
  let backedUp = new Set<Entry>();
  /** Not yet sent, or taken from the server by a restore. A user who types over such a value ends it, whatever its round. */
  const onlyOnPhone = new Set<Entry>();
  const findRow = async (account: Account, kind: Entry['kind'], value: string) =>
    (await account.select<Row>(KINDS[kind].find, value))[0];

  return {
    entries: () => [...entries.values()],

    /** An action that was cut short may or may not have been saved. One that `finished` must have been. */
    async enter(account: Account, kind: Entry['kind'], value: string, finished: boolean): Promise<Row | undefined> {
      const row = await findRow(account, kind, value);
      if (!row && finished) throw new Error(`Lost: ${account.name} was told that its ${kind} ${value} was saved.`);
      for (const [key, entry] of entries)
        if (onlyOnPhone.has(entry) && entry.account === account && entry.row.id === row?.id) entries.delete(key);
      if (row) entries.set(keyOf(kind, row, account), { kind, account, device: deviceOf(account), value, row });
      return row;
    },

    /** Call it before an answer is changed. */
    async noteIfUnsent(account: Account, answerId: string): Promise<void> {
      const [unsent] = await account.select<Row>(
        "select * from answers where id = ? and _status != 'synced'",
        answerId,
      );
      const entry = unsent && entries.get(keyOf('answer', unsent, account));
      if (entry) onlyOnPhone.add(entry);
    },

    noteBackup(record: ServerRecord): void {
      backedUp = new Set([...entries.values()].filter((entry) => isKept(entry, record)));
    },

    /**
     * Call it at the moment of a restore, which owes what is in the backup or then on the phone that made it. What a
     * phone erases afterwards, not having heard of the restore, is so found to be lost.
     */
    async noteRestore(): Promise<void> {
      for (const [key, entry] of entries) {
        const held = await findRow(entry.account, entry.kind, entry.value);
        const same =
          held && (entry.kind !== 'materials' || (held.note === entry.row.note && held.photoId === entry.row.photoId));
        if (backedUp.has(entry)) continue;
        if (same) onlyOnPhone.add(entry);
        else entries.delete(key);
      }
    },
  };
}
