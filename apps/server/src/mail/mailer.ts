import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { PRIVATE_FILE, PRIVATE_FOLDER } from '../data-folder.ts';
import type { Settings } from '../settings.ts';

export type Mail = { to: string; subject: string; text: string };
export type Mailer = { send(mail: Mail): Promise<void> };

/** Where mail goes when no relay is set. */
export const outboxOf = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'outbox');

/** A service's output is a log, which others read and keep. A sign-in code there would open anyone's account to them. */
export function printToTerminal(line: string): void {
  if (process.stdout.isTTY) console.log(line);
}

export function createMailer(settings: Settings, print: (line: string) => void): Mailer {
  const from = settings.MAIL_FROM;
  if (settings.SMTP_URL) {
    // A phone waits 15 s for its answer; the library's own time-outs run to minutes.
    const smtp = createTransport({
      url: settings.SMTP_URL,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 10_000,
    });
    return { send: async (mail) => void (await smtp.sendMail({ from, ...mail })) };
  }
  const composer = createTransport({ streamTransport: true, buffer: true });
  const outbox = outboxOf(settings);
  return {
    async send(mail) {
      const { message } = await composer.sendMail({ from, ...mail });
      await mkdir(outbox, { recursive: true, mode: PRIVATE_FOLDER });
      await writeFile(join(outbox, `${Date.now()}-${randomUUID()}.eml`), message, { mode: PRIVATE_FILE });
      print(`Mail to ${mail.to}: ${mail.subject}`);
    },
  };
}
