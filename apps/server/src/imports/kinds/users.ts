import type { Role, UserInput } from '@field-service/domain';
import { Email, RecordName, ROLES } from '@field-service/domain';
import * as v from 'valibot';
import { getRegionNames } from '../../outlets/regions.ts';
import { parseOrRefuse } from '../../refusal.ts';
import { updateUsers } from '../../users/user-changes.ts';
import { addUser, toUser } from '../../users/users.ts';
import { badRow, readKeyword } from '../cells.ts';
import type { Importer } from '../importer.ts';
import { planRecord } from '../importer.ts';

type Item = { email: string; name: string; role: Role; regions: string[] };
type Stored = UserInput & { id: string };

export const userImporter: Importer<'users', Item, Stored> = {
  read: ({ email, name, role, region }) => ({
    email: parseOrRefuse(Email, email, `email "${email}"`),
    name: name && parseOrRefuse(RecordName, name, 'name'),
    role: readKeyword(role, 'role', ROLES, {
      operations: 'ops',
      admin: 'ops',
      qc: 'supervisor',
      territorystaff: 'technician',
    }),
    regions: parseOrRefuse(
      v.array(RecordName),
      region.split(/[;|\n]/).filter((part) => part.trim()),
      'region',
    ),
  }),
  keyOf: (item) => item.email,
  async planner(db, items, regionId) {
    const regionName = await getRegionNames(db);
    const rows = await db
      .selectFrom('users')
      .selectAll()
      .where(
        'email',
        'in',
        items.map(({ email }) => email),
      )
      .execute();
    const byEmail = new Map(rows.map((row) => [row.email, row]));
    return ({ email, name, role, regions: named }) => {
      const row = byEmail.get(email);
      const before = row && {
        id: row.id,
        email,
        name: row.name,
        role: row.role,
        regionIds: toUser(row).regionIds,
        active: row.active === 1,
      };
      if (before?.role === 'ops' && role !== 'ops')
        throw badRow('role: an operations user loses that role only on the Users page.');
      // A comma parts regions, unless it is in the name of one that exists.
      const regions = named.flatMap((region) =>
        regionId(region) === region
          ? region
              .split(',')
              .map((part) => part.trim())
              .filter(Boolean)
          : region,
      );
      const user = {
        id: before?.id ?? '',
        active: before?.active ?? true,
        email,
        role,
        name: name || before?.name || (email.split('@')[0] as string),
        regionIds: regions.length > 0 ? [...new Set(regions.map(regionId))] : (before?.regionIds ?? []),
      };
      return {
        ...planRecord<Stored>(email, before, user, (shown) => ({
          email,
          name: shown.name,
          role: shown.role,
          regions: shown.regionIds.map(regionName).sort().join('; '),
        })),
        regions,
      };
    };
  },
  async create(tx, actorId, users) {
    for (const { id, active, ...user } of users) await addUser(tx, actorId, user);
  },
  update: updateUsers,
};
