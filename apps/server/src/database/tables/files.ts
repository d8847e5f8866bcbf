import type { PulledMedia, ReferenceDocument } from '@field-service/domain';

export type DocumentRow = ReferenceDocument & { sha256: string; createdAt: number; seq: number };

export type MediaRow = PulledMedia & {
  storedAt: number | null;
  /** Null for a file from version 0.1.0. */
  declaredAt: number | null;
  /** When to see whether anything names the file. Null once an audit entry or a message does, which is for ever. */
  lookAgainAt: number | null;
  /** How far the clearing of a file that nothing names has come. */
  clearing: 'set_aside' | 'removing' | null;
};

export type FileTables = {
  documents: DocumentRow;
  media_items: MediaRow;
  upload_parts: { mediaId: string; offset: number; length: number; bytes: Uint8Array; receivedAt: number };
  photo_checks: { jobId: string; queuedAt: number; failures: number; nextTryAt: number };
  photo_prints: {
    mediaId: string;
    jobId: string;
    ownerId: string;
    outletId: string;
    sha256: string;
    print: string;
    seenAt: number;
  };
  photo_matches: { jobId: string; fieldKey: string; mediaId: string; otherMediaId: string; otherJobId: string };
};
