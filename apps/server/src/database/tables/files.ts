import type { PulledMedia, ReferenceDocument } from '@field-service/domain';

export type DocumentRow = ReferenceDocument & { sha256: string; createdAt: number; seq: number };

export type MediaRow = PulledMedia & { storedAt: number | null };

export type FileTables = {
  documents: DocumentRow;
  media_items: MediaRow;
  upload_parts: { mediaId: string; offset: number; length: number; bytes: Uint8Array; receivedAt: number };
  photo_checks: { jobId: string; queuedAt: number };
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
