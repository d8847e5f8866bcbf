import type { Role } from '@field-service/domain';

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

export type AccountTables = {
  users: UserRow;
  sessions: {
    id: string;
    userId: string;
    deviceId: string | null;
    deviceName: string;
    createdAt: number;
    lastSeenAt: number;
  };
  sign_in_codes: { linkHash: string; codeHash: string; userId: string; tries: number; createdAt: number };
};
