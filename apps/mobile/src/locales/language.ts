import { Language } from '@field-service/domain';
import * as v from 'valibot';
import { HOST } from '../platform/host';
import { readPreference, writePreference } from '../platform/preferences';
import { i18n } from './i18n';

async function show(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  HOST.showLanguage(language);
}

/** The language last chosen on this device, or else the first of the device's own that the app has. */
export async function restoreLanguage(): Promise<void> {
  const wanted = [await readPreference('language'), ...HOST.languageTags().map((tag) => tag.split('-')[0])];
  await show(wanted.find((code) => v.is(Language, code)) ?? 'en');
}

export async function chooseLanguage(language: Language): Promise<void> {
  await show(language);
  await writePreference('language', language);
}
