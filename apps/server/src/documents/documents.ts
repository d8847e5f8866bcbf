import { hash, randomUUID } from 'node:crypto';
import type { DocumentFilter, DocumentInput } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { anyContains } from '../database/lists.ts';
import type { Db, DocumentRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { DOCUMENT_EXTENSIONS, documentMimeOf, findContentFault } from '../files/file-kinds.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { recordDeparture } from '../sync/departures.ts';

function findDocument(db: Db, id: string): Promise<DocumentRow | undefined> {
  return db.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function addDocument(
  { files, write }: Services,
  actorId: string | null,
  { title, jobTypes }: DocumentInput,
  bytes: Buffer,
): Promise<string> {
  const mime = documentMimeOf(bytes);
  if (!mime) throw new Refusal(415, 'unsupported_type', 'A document must be a PDF, JPEG or PNG file.');
  const fault = await findContentFault(bytes, mime);
  if (fault) throw fault;
  const id = randomUUID();
  const remoteKey = `docs/${id}.${DOCUMENT_EXTENSIONS[mime]}`;
  const detail = {
    title,
    mime,
    remoteKey,
    sizeBytes: bytes.length,
    sha256: hash('sha256', bytes),
    jobTypes: JSON.stringify(jobTypes),
  };
  await files.put(remoteKey, bytes);
  await write(async (tx) => {
    await tx.db
      .insertInto('documents')
      .values({ ...detail, id, createdAt: tx.now, seq: tx.nextSeq() })
      .execute();
    await audit(tx, [{ actorId, action: 'document.added', targetId: id, detail }]);
    tx.notify('everyone');
  });
  return id;
}

export async function changeDocument(tx: Tx, actorId: string, id: string, detail: DocumentInput): Promise<void> {
  if (!(await findDocument(tx.db, id))) throw new Refusal(404, 'not_found', 'There is no such document.');
  await tx.db
    .updateTable('documents')
    .set({ title: detail.title, jobTypes: JSON.stringify(detail.jobTypes), seq: tx.nextSeq() })
    .where('id', '=', id)
    .execute();
  await audit(tx, [{ actorId, action: 'document.changed', targetId: id, detail }]);
}

export async function removeDocument({ db, files, write }: Services, actorId: string, id: string): Promise<void> {
  const stored = await findDocument(db, id);
  if (!stored) return;
  await write(async (tx) => {
    await tx.db.deleteFrom('documents').where('id', '=', id).execute();
    await recordDeparture(tx, 'everyone', 'documents', id);
    await audit(tx, [{ actorId, action: 'document.removed', targetId: id }]);
  });
  await files.remove(stored.remoteKey);
}

export function queryDocuments(db: Db, { search, jobType, order }: DocumentFilter) {
  let query = db.selectFrom('documents').select(['id', 'title', 'mime', 'sizeBytes', 'remoteKey', 'jobTypes']);
  if (search) query = query.where(anyContains(['title'], search));
  if (jobType) query = query.where(anyContains(['jobTypes'], JSON.stringify(jobType)));
  return query.orderBy('title', order).orderBy('id', order);
}
