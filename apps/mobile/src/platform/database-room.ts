/** Readies the place for an account's database. A phone's disk takes any number of them. */
export async function makeRoomFor(_account: string, _fileOf: (account: string) => string): Promise<void> {}
