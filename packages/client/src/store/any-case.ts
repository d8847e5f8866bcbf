/** A pattern for SQL's `glob` that matches the text in any case. On a phone, `lower` and `like` fold only ASCII letters. */
export const inAnyCase = (text: string): string =>
  Array.from(text, (letter) => {
    const cases = new Set(
      [letter, letter.toLowerCase(), letter.toUpperCase()].filter((form) => [...form].length === 1),
    );
    return cases.size > 1 || '*?['.includes(letter) ? `[${[...cases].join('')}]` : letter;
  }).join('');
