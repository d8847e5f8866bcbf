import { Email, RecordName, ROLES, type Role, type UserInput } from '@field-service/domain';
import * as v from 'valibot';
import { getRegionNames } from '../../outlets/regions.ts';
import { parseOrRefuse } from '../../refusal.ts';
import { updateUsers } from '../../users/user-changes.ts';
import { addUser, toUser } from '../../users/users.ts';
import { badRow, isBlank, readKeyword, squash } from '../cells.ts';
import { type Importer, planRecord } from '../importer.ts';

type Item = { email: string; name: string; role: Role; hasLeft: boolean; regions: string[] };
type Stored = UserInput & { id: string };

const HAS_LEFT = /^(no|n|false|0|inactive|deactivated|disabled|suspended|left|exited|resigned|terminated|retired)$/;

/** A staff list gives job titles. None of them makes an operations user, who sees everything. */
function readRole(cell: string): Role {
  if (/\bsupervisor\b/i.test(cell)) return 'supervisor';
  if (/\b(technician|mechanic|(field|service) engineer)\b/i.test(cell)) return 'technician';
  return readKeyword(cell, 'role', ROLES, {
    operations: 'ops',
    qc: 'supervisor',
    tech: 'technician',
    territorystaff: 'technician',
  });
}

/** A list may have the last name both apart and in the full name. */
function readName(name: string, lastName: string): string {
  const isWhole = isBlank(lastName) || (name.includes(' ') && name.includes(lastName));
  const whole = isWhole ? name : `${name} ${lastName}`;
  return whole && parseOrRefuse(RecordName, whole, 'name');
}

export const userImporter: Importer<'users', Item, Stored> = {
  read: ({ email, name, lastName, role, region, active }) => ({
    // Mail programs copy an address as "Asha <asha@example.com>".
    email: parseOrRefuse(Email, email.replace(/^[^<@]*<([^<>]+)>$|^mailto:/, '$1'), `email "${email}"`),
    name: readName(name, lastName),
    role: readRole(role),
    hasLeft: HAS_LEFT.test(squash(active)),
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
    return ({ email, name, role, hasLeft, regions: named }) => {
      const row = byEmail.get(email);
      const before = row && {
        id: row.id,
        email,
        name: row.name,
        role: row.role,
        regionIds: toUser(row).regionIds,
        active: row.active === 1,
      };
      if (before?.role === 'ops' && (role !== 'ops' || (hasLeft && before.active)))
        throw badRow('role: an operations user loses that role only on the Users page.');
      if (hasLeft && !before) return { name: email, action: 'unchanged', note: 'Not added, since they are not active' };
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
        // An old list must not let in again someone who has been deactivated since.
        active: !hasLeft && (before?.active ?? true),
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
          ...(before && { active: shown.active ? 'yes' : 'no' }),
        })),
        regions,
        note: role !== 'ops' && user.regionIds.length === 0 ? 'No region, so they will see no outlets' : undefined,
      };
    };
  },
  async create(tx, actorId, users) {
    for (const { id, active, ...user } of users) await addUser(tx, actorId, user);
  },
  update: updateUsers,
};
