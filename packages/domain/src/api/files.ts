import * as v from 'valibot';
import { LIMITS } from '../limits.ts';
import { Count, Id, text } from '../records/basics.ts';

const Ids = v.pipe(v.array(Id), v.maxLength(LIMITS.idsPerRequest));

/** `lacking` are those of the ids whose bytes the phone no longer has. A restored server looks for them in its store. */
export const UploadUrlsRequest = v.object({ ids: Ids, lacking: v.optional(Ids, []) });

/** How much of a file the server holds. `stored` means whole, checked against its hash and on disk. */
export const UploadProgress = v.object({ offset: Count, stored: v.boolean() });
export type UploadProgress = v.InferOutput<typeof UploadProgress>;

/** URLs are paths on the API's own host. An id that the caller did not declare is left out. */
export const UploadUrlsReply = v.object({
  uploads: v.array(v.object({ id: Id, url: v.string(), ...UploadProgress.entries })),
});

export const DownloadUrlsRequest = v.object({ keys: v.pipe(v.array(text(300)), v.maxLength(LIMITS.idsPerRequest)) });

/** A key that the caller may not see, or whose file has not arrived, is left out. */
export const DownloadUrlsReply = v.object({ downloads: v.array(v.object({ key: v.string(), url: v.string() })) });
