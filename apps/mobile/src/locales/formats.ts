import { inLocale, type Wording } from '@field-service/domain';
import { useTranslation } from 'react-i18next';
import { i18n } from './i18n';

export type Formats = {
  locale: string;
  /** A template's own text. */
  words(wording: Wording): string;
  /** A `YYYY-MM-DD` day, never shifted by the phone's time zone. */
  day(date: string): string;
  dateTime(time: number): string;
  number(value: number): string;
  megabytes(bytes: number): string;
};

function createFormats(locale: string): Formats {
  const day = new Intl.DateTimeFormat(locale, { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' });
  const moment = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' } as const;
  const inThisYear = new Intl.DateTimeFormat(locale, moment);
  const withYear = new Intl.DateTimeFormat(locale, { ...moment, year: 'numeric' });
  const clock = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const number = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });
  return {
    locale,
    words: (wording) => inLocale(wording, locale),
    day: (date) => day.format(new Date(date)),
    dateTime(time) {
      const [then, now] = [new Date(time), new Date()];
      if (then.toDateString() === now.toDateString())
        return `${i18n.t('jobs:today', { lng: locale })}, ${clock.format(time)}`;
      return (then.getFullYear() === now.getFullYear() ? inThisYear : withYear).format(time);
    },
    number: (value) => number.format(value),
    megabytes: (bytes) => `${number.format(Math.ceil(bytes / 100_000) / 10)} MB`,
  };
}

/** Making a formatter is slow on a cheap phone, so each language's are made once. */
const made = new Map<string, Formats>();

export function useFormats(): Formats {
  const { language } = useTranslation().i18n;
  const formats = made.get(language) ?? createFormats(language);
  made.set(language, formats);
  return formats;
}

/** The phone's own calendar day. */
export function today(): string {
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}
