// How a file's bytes get to the server. When, and what follows a failure, is the uploader's business.

import { Done, UploadProgress, UploadUrlsReply } from '@field-service/domain';
import { call } from '../api/http.ts';
import { asFailure, Failure } from '../failure.ts';
import type { Device } from '../phone.ts';
import type { LocalFile } from '../store/schema.ts';

export type Ticket = UploadProgress & { url: string };

export async function getTickets({ connection }: Device, files: LocalFile[]): Promise<Map<string, Ticket>> {
  const lacking = files.flatMap(({ id, absent }) => (absent ? id : []));
  const { uploads } = await call(connection, '/media/upload-urls', UploadUrlsReply, {
    json: { ids: files.map((file) => file.id), ...(lacking.length > 0 && { lacking }) },
  });
  return new Map(uploads.map((upload) => [upload.id, upload]));
}

/** Sends parts until the ticket says that the file is stored, keeping the ticket up to date. */
export async function sendParts(
  device: Device,
  file: LocalFile,
  ticket: Ticket,
  canGoOn: () => boolean,
): Promise<void> {
  const { connection, pace, platform, status } = device;
  const bytes = ticket.stored ? new Uint8Array() : await platform.files.read(file.name);
  if (!ticket.stored && bytes?.length !== file.sizeBytes)
    throw new Failure('file_missing', 'The file is no longer on this phone.');
  let renewed = false;
  while (bytes && !ticket.stored && canGoOn()) {
    status.update({ upload: { id: file.id, sentBytes: ticket.offset, sizeBytes: file.sizeBytes } });
    const part = bytes.slice(ticket.offset, ticket.offset + pace.upload.size);
    const started = platform.clock.now();
    try {
      Object.assign(
        ticket,
        await call(connection, `${ticket.url}&offset=${ticket.offset}`, UploadProgress, { method: 'PUT', bytes: part }),
      );
      pace.upload.succeeded(part.length, platform.clock.now() - started);
      renewed = false;
    } catch (error) {
      if (asFailure(error).status !== 403 || renewed) throw error;
      Object.assign(ticket, (await getTickets(device, [file])).get(file.id));
      renewed = true;
    }
  }
}

/** Sends the first files in one request, if the link can take several. Should that fail, each still goes by itself. */
export async function sendTogether(
  { connection, pace, platform, status }: Device,
  files: LocalFile[],
  tickets: Map<string, Ticket>,
): Promise<void> {
  let size = 0;
  const fitting = new Map<LocalFile, Ticket>();
  for (const file of files) {
    const ticket = tickets.get(file.id);
    if (ticket?.offset !== 0 || file.absent || file.failures > 0 || size + file.sizeBytes > pace.upload.size) break;
    size += file.sizeBytes;
    fitting.set(file, ticket);
  }
  if (fitting.size < 2) return;
  try {
    const bytes = new Uint8Array(size);
    let offset = 0;
    for (const { name, sizeBytes } of fitting.keys()) {
      const held = await platform.files.read(name);
      if (held?.length !== sizeBytes) return;
      bytes.set(held, offset);
      offset += sizeBytes;
    }
    status.update({ upload: { id: files[0]?.id ?? '', sentBytes: 0, sizeBytes: size } });
    const started = platform.clock.now();
    await call(connection, `/media/files?ids=${[...fitting.keys()].map(({ id }) => id)}`, Done, {
      method: 'PUT',
      bytes,
    });
    pace.upload.succeeded(size, platform.clock.now() - started);
    for (const [{ sizeBytes }, ticket] of fitting) Object.assign(ticket, { offset: sizeBytes, stored: true });
  } catch {
    pace.upload.failed();
  }
}
