import {
  afterEdit,
  areLinesComplete,
  canReopen,
  describeIssues,
  isEditable,
  type MaterialLine,
  type PulledMedia,
  PushedMaterials,
} from '@field-service/domain';
import * as v from 'valibot';
import { Failure } from '../failure.ts';
import { type Capture, keepCapture, unlistFile } from '../files/local-files.ts';
import type { Device, Phone } from '../phone.ts';
import { type LocalMaterials, UNREVIEWED } from '../store/schema.ts';
import { type Edits, selectIds } from '../store/store.ts';

export type MaterialsContent = { lines: MaterialLine[]; note: string };

async function changeMaterials(
  device: Device,
  edits: Edits,
  id: string,
  change: (sheet: LocalMaterials) => Partial<LocalMaterials>,
): Promise<void> {
  const { store, memory, status } = device;
  const sheet = await store.get('material_submissions', id);
  if (!sheet || sheet.submitterId !== status.get().user.id || !(isEditable(sheet) || canReopen(sheet)))
    throw new Failure('read_only', 'These materials can no longer be changed.');
  // An edit of what the user has seen is the later one, whatever the clocks say.
  const stamp = {
    deviceId: memory.current.deviceId,
    rev: memory.nextRev(),
    updatedAt: Math.max(device.now(), sheet.updatedAt + 1),
  };
  const changed = { ...sheet, ...afterEdit(sheet), ...change(sheet), ...stamp };
  const checked = v.safeParse(PushedMaterials, changed);
  if (!checked.success) throw new Failure('invalid', describeIssues(checked.issues));
  edits.put('material_submissions', changed);
  if (sheet.photoId && sheet.photoId !== changed.photoId) await unlistFile(store, edits, sheet.photoId);
}

/** Begins a draft for an outlet, or for a job there. A blank draft that is already open for it is used again. */
export function startMaterials(device: Device, outletId: string, jobId: string | null): Promise<string> {
  const { store, memory } = device;
  const { user } = device.status.get();
  return store.write(async (edits) => {
    const [blank] = await selectIds(
      store,
      "select id from material_submissions where outletId = ? and jobId is ? and status = 'draft' and lines = '[]' and not hidden",
      outletId,
      jobId,
    );
    if (blank) return blank;
    const outlet = await store.get('outlets', outletId);
    if (!outlet) throw new Failure('unknown_outlet', 'This outlet is not on the phone.');
    const id = device.platform.randomId();
    edits.put('material_submissions', {
      ...UNREVIEWED,
      id,
      outletId,
      jobId,
      regionId: outlet.regionId,
      submitterId: user.id,
      submitterName: user.name,
      lines: '[]',
      note: '',
      photoId: null,
      deviceId: memory.current.deviceId,
      rev: memory.nextRev(),
      updatedAt: device.now(),
    });
    return id;
  });
}

export function saveMaterials(device: Device, id: string, { lines, note }: MaterialsContent): Promise<void> {
  return device.store.write((edits) =>
    changeMaterials(device, edits, id, () => ({ lines: JSON.stringify(lines), note })),
  );
}

/** Null removes the photo. */
export async function setMaterialsPhoto(device: Device, id: string, photo: Capture | null): Promise<void> {
  const attach = (edits: Edits, item?: PulledMedia): Promise<void> =>
    changeMaterials(device, edits, id, () => ({ photoId: item?.id ?? null }));
  await (photo
    ? keepCapture(device, { submissionId: id, fieldKey: 'photo' }, photo, attach)
    : device.store.write(attach));
}

/** Fails with `incomplete` if a line has a fault. Submitting twice is submitting once. */
export async function submitMaterials(phone: Phone, id: string): Promise<void> {
  await phone.store.write(async (edits) => {
    if ((await phone.store.get('material_submissions', id))?.status === 'submitted') return;
    await changeMaterials(phone, edits, id, ({ lines }) => {
      if (!areLinesComplete(JSON.parse(lines)))
        throw new Failure('incomplete', 'Each line needs a name, a quantity and a unit.');
      return { status: 'submitted', submittedAt: phone.now(), problem: null };
    });
  });
  phone.sync.request();
}

/** Takes back a submission that has not entered the QC Queue. */
export function reopenMaterials(device: Device, id: string): Promise<void> {
  return device.store.write((edits) => changeMaterials(device, edits, id, () => ({})));
}
