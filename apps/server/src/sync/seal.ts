import { createHmac } from 'node:crypto';
import type { FormTemplate } from '@field-service/domain';
import type { Install } from '../database/install.ts';

/** Signs what a phone is sent. If a restore loses the record, the seal proves that this server once held it. */
const seal = ({ secret }: Install, parts: unknown[]): string =>
  createHmac('sha256', secret)
    .update(`seal ${JSON.stringify(parts)}`)
    .digest('base64url')
    .slice(0, 16);

type Assignment = {
  id: string;
  assigneeId: string;
  outletId: string | null;
  templateId: string | null;
  firstRound: number;
};

export const sealJob = (install: Install, { id, assigneeId, outletId, templateId, firstRound }: Assignment): string =>
  seal(install, ['job', id, assigneeId, outletId, templateId, firstRound]);

export const sealTemplate = (install: Install, { id, jobType, version, steps }: FormTemplate): string =>
  seal(install, ['template', id, jobType, version, steps]);
