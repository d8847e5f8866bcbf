export function changedColumns<Row extends object>(before: Row, changed: Partial<Row>): (keyof Row)[] {
  return (Object.keys(changed) as (keyof Row)[]).filter((column) => before[column] !== changed[column]);
}

/** The columns that a change alters, each with its old and new value; null if it alters none. */
export function differencesOf<Row extends object>(before: Row, changed: Partial<Row>): object | null {
  const altered = changedColumns(before, changed).map((column) => [
    column,
    { from: before[column], to: changed[column] },
  ]);
  return altered.length > 0 ? Object.fromEntries(altered) : null;
}
