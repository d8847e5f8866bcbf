import { Command } from 'commander';
import { verifyRecords } from '../audit/verify.ts';
import { takeBackup } from '../backup/backup.ts';
import { restoreBackup, WORK_SINCE } from '../backup/restore.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { readSettings } from '../settings.ts';
import { withServices } from './with-services.ts';

function report(faults: string[]): void {
  for (const fault of faults) console.log(fault);
  if (faults.length > 0) process.exitCode = 1;
}

/** An empty database would pass every check and back up to nothing, when the wrong folder is the likely cause. */
async function requireUsers({ db, settings }: Services): Promise<void> {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  throw new Refusal(
    404,
    'empty',
    `There is no data in ${settings.DATABASE_URL ? 'the database' : settings.DATA_DIR}. Set DATA_DIR and DATABASE_URL as the server has them.`,
  );
}

export const backupCommand = new Command('backup')
  .description('copy the database, files and secret into a new folder; the server may be running')
  .argument('<dest>')
  .action((folder: string) =>
    withServices(async (services) => {
      await requireUsers(services);
      report((await takeBackup(services, folder)).faults);
      console.log(`Backed up to ${folder}.`);
    }),
  );

export const restoreCommand = new Command('restore')
  .description("replace the database with a backup's, and put its files back; stop the server first")
  .argument('<src>')
  .action(async (folder: string) => {
    const { takenAt, keptIn, changedSince, faults } = await restoreBackup(readSettings(process.env), folder);
    report(faults);
    if (keptIn) console.log(`The database as it was before is kept in ${keptIn}.`);
    if (changedSince > 0)
      console.log(
        `Jobs and materials that changed after the backup: ${changedSince}, listed there in ${WORK_SINCE}. Those that no phone holds any longer will not come back by themselves.`,
      );
    console.log(
      `Restored the backup of ${new Date(takenAt).toISOString()}. Everyone must sign in again; phones then send the work that they hold.`,
    );
  });

export const verifyCommand = new Command('verify')
  .description('check the audit chains and every stored file')
  .action(() =>
    withServices(async (services) => {
      await requireUsers(services);
      const { entries, files, faults } = await verifyRecords(services);
      report(faults);
      console.log(`Checked ${entries} audit entries and ${files} files. Faults: ${faults.length}.`);
    }),
  );
