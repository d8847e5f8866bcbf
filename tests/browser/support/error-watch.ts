/// <reference lib="dom" />
import { expect, type Page, type Request } from '@playwright/test';

/** What a value, or a text that has no wording, looks like on a page that failed to put it into words. */
const UNWORDED = /\bundefined\b|\bnull\b|\bNaN\b|\[object |Invalid Date|\{\{|\b[a-z]+[.:][a-z]+[_.A-Z]\w+/;

/** Playwright otherwise looks once a frame, and hundreds of pages would mostly wait for their frames. */
export const QUICKLY = { polling: 5 };

/** Gathers every error that a page logs or shows, with the address at which it did. */
export function watchErrors(page: Page, shownAsError: string, errorWords: RegExp) {
  const errors: string[] = [];
  const underWay = new Set<Request>();
  const note = (error: string) => errors.push(`${new URL(page.url()).pathname}: ${error}`);
  page.on('console', (message) => message.type() === 'error' && note(message.text()));
  page.on('pageerror', (error) => note(error.message));
  page.on('response', (response) => response.status() >= 400 && note(`${response.status()} for ${response.url()}`));
  page.on('request', (request) => underWay.add(request));
  page.on('requestfinished', (request) => underWay.delete(request));
  page.on('requestfailed', (request) => {
    underWay.delete(request);
    // A page that is left takes its requests back.
    if (request.failure()?.errorText !== 'net::ERR_ABORTED') note(`no reply for ${request.url()}`);
  });

  /** Null while anything is still loading. */
  function read(selector: string) {
    const shown = (match: string) => [...document.querySelectorAll(match)].filter((part) => part.checkVisibility());
    for (const image of document.images) image.loading = 'eager';
    if (shown('[aria-label="Loading"]').length > 0 || [...document.images].some((image) => !image.complete))
      return null;
    const broken = [...document.images].filter((image) => image.naturalWidth === 0);
    return {
      // biome-ignore lint/performance/useDomNodeTextContent: only what is on show counts.
      text: document.body.innerText,
      failures: [
        ...shown(selector).map((part) => part.ariaLabel ?? part.textContent ?? ''),
        ...broken.map((image) => `the picture "${image.alt}" is broken`),
      ],
    };
  }

  return {
    errors,
    /** Waits until the page has loaded, and looks at it. `expected` matches what it rightly shows as an error. */
    async look(expected?: RegExp): Promise<void> {
      const loaded = async () => (await page.waitForFunction(read, shownAsError, QUICKLY)).jsonValue();
      let { text, failures } = await loaded();
      if (underWay.size > 0) {
        await expect.poll(() => [...underWay].map((request) => request.url()), { intervals: [10] }).toEqual([]);
        ({ text, failures } = await loaded());
      }
      const worded = [errorWords, UNWORDED].flatMap((pattern) => text.match(pattern)?.[0] ?? []);
      for (const error of [...failures, ...worded]) if (!expected?.test(error)) note(error);
    },
  };
}
