import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.ts';

export type Mail = { to: string; subject: string; text: string };
export type Mailer = { send(mail: Mail): Promise<void> };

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
  const outbox = join(settings.DATA_DIR, 'outbox');
  return {
    async send(mail) {
      const { message } = await composer.sendMail({ from, ...mail });
      await mkdir(outbox, { recursive: true });
      await writeFile(join(outbox, `${Date.now()}-${randomUUID()}.eml`), message);
      print(`Mail to ${mail.to}: ${mail.subject}`);
    },
  };
}
