// When a text's English changes, its translations stay. Beside each, under `<language>:from`, goes the English that
// it was made from, until someone has checked it.
import { LANGUAGES, type Wording } from '@field-service/domain';

const markOf = (language: string): string => `${language}:from`;

/** The earlier English of a translation that has not been checked since. */
export const translatedFrom = (wording: Wording, language: string): string | undefined => wording[markOf(language)];

export const needsChecking = (wording: Wording | undefined): boolean =>
  Object.keys(LANGUAGES).some((language) => wording?.en && translatedFrom(wording, language));

export function reword(wording: Wording | undefined, en: string): Wording {
  const reworded: Wording = { ...wording, en };
  for (const language of Object.keys(LANGUAGES)) {
    if (language === 'en' || !wording?.[language]) continue;
    const from = translatedFrom(wording, language) ?? wording.en;
    if (from === en || from === '') delete reworded[markOf(language)];
    else reworded[markOf(language)] = from;
  }
  return reworded;
}

/** A hint that is cleared keeps its translations while the draft lasts, since new English may be about to follow. */
export function rewordHint(hint: Wording | undefined, en: string): Wording | undefined {
  const reworded = reword(hint, en);
  return Object.values(reworded).some(Boolean) ? reworded : undefined;
}

/** Sets or removes a translation, which then counts as checked. */
export function translate(wording: Wording, language: string, text: string): void {
  delete wording[markOf(language)];
  if (text) wording[language] = text;
  else delete wording[language];
}
