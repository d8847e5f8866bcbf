/** The columns that a change alters, each with its old and new value; null if it alters none. */
export function differencesOf<Row extends object>(before: Row, changed: Partial<Row>): object | null {
  const altered = Object.entries(changed)
    .map(([column, to]) => [column, { from: before[column as keyof Row], to }] as const)
    .filter(([, { from, to }]) => from !== to);
  return altered.length > 0 ? Object.fromEntries(altered) : null;
}
