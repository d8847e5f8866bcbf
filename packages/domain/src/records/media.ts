import * as v from 'valibot';
import { FieldKey } from '../forms/template.ts';
import { LIMITS } from '../limits.ts';
import { Count, Id, Latitude, Longitude, orNull, Time } from './basics.ts';

/** The only kinds of file that a phone may upload: every phone can show them, and none can run as a page. */
export const MEDIA_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
} as const;
export type MediaMime = keyof typeof MEDIA_EXTENSIONS;

export const ConversationId = v.pipe(
  v.string(),
  v.regex(/^(job|general)\.[\w-]{1,64}$/, 'must be job.<jobId> or general.<userId>'),
);

/** A recorder stops a moment after it is told to. */
export const Duration = v.pipe(v.number(), v.minValue(0), v.maxValue(LIMITS.voiceSeconds + 2));

/** A captured file, declared before it is uploaded and never changed. */
export const MediaItem = v.pipe(
  v.object({
    id: Id,
    jobId: orNull(Id),
    submissionId: orNull(Id),
    conversationId: orNull(ConversationId),
    fieldKey: FieldKey,
    kind: v.picklist(['photo', 'before', 'after', 'signature', 'voice']),
    mime: v.picklist(Object.keys(MEDIA_EXTENSIONS) as MediaMime[]),
    sizeBytes: v.pipe(Count, v.minValue(1), v.maxValue(LIMITS.mediaBytes)),
    sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/, 'must be 64 lower-case hex digits')),
    capturedAt: Time,
    lat: orNull(Latitude),
    lng: orNull(Longitude),
    durationS: orNull(Duration),
  }),
  v.check(
    (item) => [item.jobId, item.submissionId, item.conversationId].filter(Boolean).length === 1,
    'must belong to one job, material submission or conversation',
  ),
  v.check(
    (item) => (item.kind === 'voice') === item.mime.startsWith('audio/'),
    'has a mime type that does not fit its kind',
  ),
);
export type MediaItem = v.InferOutput<typeof MediaItem>;

export function mediaKey(item: Pick<MediaItem, 'id' | 'jobId' | 'submissionId' | 'conversationId' | 'mime'>): string {
  const folder = item.jobId
    ? `jobs/${item.jobId}`
    : item.submissionId
      ? `materials/${item.submissionId}`
      : `messages/${item.conversationId}`;
  return `${folder}/${item.id}.${MEDIA_EXTENSIONS[item.mime]}`;
}

/** The id of the media item or document that a file key names. */
export function idOfKey(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1, key.lastIndexOf('.'));
}

/** A file's id starts with the end of its job's, so that a job's files lie together in the server's index. */
export const mediaIdFor = (jobId: string, randomId: string): string => jobId.slice(-6) + randomId;
