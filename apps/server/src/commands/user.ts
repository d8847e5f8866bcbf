import { Email, RecordName, ROLES, type Role } from '@field-service/domain';
import { Command, Option } from 'commander';
import * as v from 'valibot';
import { ensureRegion } from '../outlets/regions.ts';
import { parseOrRefuse } from '../refusal.ts';
import { addUser } from '../users/users.ts';
import { withServices } from './with-services.ts';

export const userCommand = new Command('user').description('manage accounts');

userCommand
  .command('add')
  .description('add an account; also how the first ops user is made')
  .argument('<email>')
  .addOption(new Option('--role <role>', 'what the user does').choices(ROLES).makeOptionMandatory())
  .option('--name <name>', 'shown to others (default: the address before its @)')
  .option(
    '--region <name>',
    'a region, made if new; may be repeated',
    (name: string, names: string[]) => [...names, name],
    [],
  )
  .action(async (address: string, options: { role: Role; name?: string; region: string[] }) => {
    const email = parseOrRefuse(Email, address, address);
    const name = parseOrRefuse(RecordName, options.name ?? email.split('@')[0], '--name');
    const regions = parseOrRefuse(v.array(RecordName), options.region, '--region');
    await withServices(({ write }) =>
      write(async (tx) => {
        const regionIds = new Set<string>();
        for (const region of regions) regionIds.add((await ensureRegion(tx, null, region)).id);
        await addUser(tx, null, { email, name, role: options.role, regionIds: [...regionIds] });
      }),
    );
    console.log(`Added ${email} as ${options.role}.`);
  });
