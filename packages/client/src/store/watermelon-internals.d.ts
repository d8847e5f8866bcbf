// WatermelonDB ships no types for the SQL encoders that its own SQLite adapter is built on.

declare module '@nozbe/watermelondb/adapters/sqlite/encodeQuery/index.js' {
  const encodeQuery: (query: object, countMode?: boolean) => [sql: string, values: (string | number | null)[]];
  export default encodeQuery;
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeBatch/index.js' {
  const encodeBatch: (
    operations: unknown[],
    schema: object,
  ) => [cache: number, table: string | null, sql: string, values: (string | number | null)[][]][];
  export default encodeBatch;
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeSchema/index.js' {
  export function encodeSchema(schema: object): string;
  export function encodeMigrationSteps(steps: object[]): string;
}
