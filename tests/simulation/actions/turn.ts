import type { Phone } from '@field-service/client';
import { type Account, PHONE_TROUBLE } from '../account.ts';
import type { Step } from '../plan.ts';
import type { World } from '../world.ts';

/** `serial` differs for each step of a run, and makes each value one of a kind. */
export type Turn = Step & { world: World; serial: number };

/** A turn on one phone. */
export type Hand = Turn & { account: Account; phone: Phone };

export const handOf = (turn: Turn, account: Account): Hand => ({ ...turn, account, phone: account.phone as Phone });

export const pick = <Item>(items: readonly Item[], choice: number): Item | undefined => items[choice % items.length];

/** Resolves to whether the user was told that it worked. */
export const attempt = (action: Promise<unknown>): Promise<boolean> =>
  action.then(
    () => true,
    (error: Error) => {
      if (!PHONE_TROUBLE.test(error.message)) throw error;
      return false;
    },
  );

export async function pickId({ account, what }: Hand, table: string, where: string, order = 'rowid') {
  const rows = await account.select<{ id: string }>(
    `select id from ${table} where not hidden and ${where} order by ${order}`,
  );
  return pick(rows, what)?.id;
}
