export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIMITS = {
  photoLongestSidePx: 1920,
  /** Any picture that the server takes. A progressive one needs up to 8 bytes of memory for each pixel. */
  picturePixels: 25_000_000,
  pictureSidePx: 16_384,
  photosPerField: 20,
  voiceSeconds: 120,
  gpsAccuracyM: 100,
  offSiteM: 500,
  textLength: 4000,
  signerNameLength: 200,
  answerLength: 30_000,
  materialLines: 100,
  materialQuantity: 1_000_000,
  clockErrorMs: 10 * MINUTE,
  /** A position must be this good to become an outlet's pin. */
  pinAccuracyM: 30,
  importBytes: 30 * 1024 * 1024,
  importRows: 100_000,
  importCells: 5_000_000,
  reportsPerZip: 1000,
  mediaBytes: 10 * 1024 * 1024,
  documentBytes: 100 * 1024 * 1024,
  /** A body that anyone may send. */
  signInBytes: 64 * 1024,
  /** Of a JSON body's limit. Real records take more than ten bytes a value. */
  jsonValuesPerMb: 100_000,
  pushBytes: 4 * 1024 * 1024,
  idsPerRequest: 200,
} as const;

/** For naming a limit in English. Phones may lack the locale data for `toLocaleString`. */
export const showCount = (count: number): string =>
  Number.isInteger(count) ? String(count).replace(/\B(?=(\d{3})+$)/g, ',') : String(count);

export const showBytes = (bytes: number): string =>
  bytes < 2 ** 20 ? `${showCount(bytes / 1024)} KB` : `${showCount(bytes / 2 ** 20)} MB`;

/** How long the server keeps a file that nothing names. */
export const KEEP_UNNAMED_FILES_MS = 90 * DAY;

/** How long decided work stays on a phone. */
export const KEEP_DECIDED_MS = { technician: 30 * DAY, supervisor: 7 * DAY, ops: 0 } as const;

/** How long the messages of a conversation that is no longer in use stay on a phone. */
export const KEEP_MESSAGES_MS = 30 * DAY;
