export async function readCapturedFile(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export const discardCapturedFile = (uri: string): void => URL.revokeObjectURL(uri);
