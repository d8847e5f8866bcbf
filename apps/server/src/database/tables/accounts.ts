import type { Role } from '@field-service/domain';
import type { Generated } from 'kysely';

export type UserRow = {
  id: string;
  email: string;
  name: string;
  role: Role;
  regionIds: string;
  locale: string;
  active: 0 | 1;
  createdAt: number;
};

export type CodeRow = {
  linkHash: string;
  codeHash: string;
  userId: string;
  digits: number;
  tries: number;
  used: 0 | 1;
  createdAt: number;
};

export type AccountTables = {
  users: UserRow;
  sessions: {
    id: string;
    userId: string;
    deviceId: string | null;
    deviceName: string;
    createdAt: number;
    lastSeenAt: number;
    /** An ended session keeps its row, so that its device can be told why. */
    endedBy: 'user' | 'operations' | null;
    endedAt: number | null;
    /** How many pieces of work the device last said it had not sent, and when it said so. */
    unsent: Generated<number>;
    unsentAt: Generated<number>;
  };
  sign_in_codes: CodeRow;
  /** Wrong tries at an account's short codes since its last sign-in. */
  wrong_codes: { userId: string; count: number };
};
