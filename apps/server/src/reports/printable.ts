const letters = new Intl.Segmenter();

/** Longer than any serial, and still no wider than a page's column. */
const LONG_WORD = /[^\s-]{33,}/gu;
/** Controls have no shape, and a direction override would show other words than were typed. */
const UNPRINTABLE = /(?!\s)\p{Cc}|[\u202a-\u202e\u2066-\u2069]/gu;

/** A user's text in a form that stays on the page and reads as it was typed. */
export const printable = (text: string): string =>
  text
    // Half of a surrogate pair is no character, and the typesetter refuses all the text that comes with one.
    .toWellFormed()
    .replace(UNPRINTABLE, '')
    .replace(/\n\s*\n/g, '\n')
    .replace(LONG_WORD, (word) => Array.from(letters.segment(word), ({ segment }) => segment).join('\u200b'));
