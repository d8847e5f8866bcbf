#!/usr/bin/env node
import { Command } from 'commander';
import { demoCommand } from './commands/demo.ts';
import { importCommand } from './commands/import.ts';
import { backupCommand, restoreCommand, verifyCommand } from './commands/records.ts';
import { serveCommand } from './commands/serve.ts';
import { userCommand } from './commands/user.ts';
import { isDiskFull } from './http/errors.ts';
import { Refusal } from './refusal.ts';

const program = new Command('field-service').description('Offline-first field service for equipment in retail outlets');

const COMMANDS = [demoCommand, serveCommand, userCommand, importCommand, backupCommand, restoreCommand, verifyCommand];
for (const command of COMMANDS) program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  if (isDiskFull(error)) program.error('The disk that holds the data is full. Free some space, then try again.');
  if (!(error instanceof Refusal)) throw error;
  program.error(error.message);
}
