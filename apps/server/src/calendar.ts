import type { Services } from './services.ts';

const formats = new Map<string, Intl.DateTimeFormat>();

/** `YYYY-MM-DD hh:mm:ss` in a time zone, which is how Swedish writes it. */
export function localTime(time: number, timeZone: string): string {
  const format =
    formats.get(timeZone) ?? new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  formats.set(timeZone, format);
  return format.format(time);
}

export const dayOf = (time: number, timeZone: string): string => localTime(time, timeZone).slice(0, 10);

export const todayOf = ({ now, timeZone }: Pick<Services, 'now' | 'timeZone'>): string => dayOf(now(), timeZone());

export function startOfDay(date: string, timeZone: string): number {
  const midnight = Date.parse(date);
  const offsetAt = (time: number): number => Date.parse(`${localTime(time, timeZone).replace(' ', 'T')}Z`) - time;
  // Twice, since the offset may change between the guess and the true midnight.
  return midnight - offsetAt(midnight - offsetAt(midnight));
}
