/** Browsers still give these zones under their cities' former names, which nobody would search for. */
const RENAMED: Record<string, string> = {
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

export const presentName = (zone: string): string => RENAMED[zone] ?? zone;

export const browserZone = (): string => presentName(Intl.DateTimeFormat().resolvedOptions().timeZone);

/** Such as "Asia/Kolkata (India Standard Time)". */
export function showZone(zone: string): string {
  const parts = new Intl.DateTimeFormat('en', { timeZone: zone, timeZoneName: 'longGeneric' }).formatToParts();
  const spoken = parts.find(({ type }) => type === 'timeZoneName')?.value;
  const name = presentName(zone).replaceAll('_', ' ');
  return zone === 'UTC' ? name : `${name} (${spoken})`;
}

/** Every zone that the browser knows, and the given ones, which its list may lack. */
export const zoneOptions = (...given: string[]): { value: string; label: string }[] =>
  [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC', ...given].map(presentName))]
    .sort()
    .map((value) => ({ value, label: showZone(value) }));
