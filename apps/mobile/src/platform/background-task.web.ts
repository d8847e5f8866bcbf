/** A page runs only while it is open. */
export function runInBackground(_work: () => Promise<boolean>): void {}
