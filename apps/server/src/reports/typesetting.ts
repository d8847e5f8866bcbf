import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { printable } from './printable.ts';

const FONTS = {
  'noto-sans': 'NotoSans',
  'noto-sans-devanagari': 'NotoSansDevanagari',
  'noto-sans-bengali': 'NotoSansBengali',
  'noto-sans-tamil': 'NotoSansTamil',
};

/** The fonts come with the server, for the shipped languages. Any other script needs a font on the machine. */
export const TEXT_FONTS = '("Noto Sans", "Noto Sans Devanagari", "Noto Sans Bengali", "Noto Sans Tamil")';

/** A folder that does not exist: a page can read only the pictures that it is handed. */
const WORKSPACE = join(import.meta.dirname, 'pictures');

let loading: Promise<NodeCompiler> | undefined;

async function loadCompiler(): Promise<NodeCompiler> {
  const { resolve } = createRequire(import.meta.url);
  const paths = Object.entries(FONTS).flatMap(([family, name]) =>
    ['400Regular', '700Bold'].map((weight) => resolve(`@expo-google-fonts/${family}/${weight}/${name}_${weight}.ttf`)),
  );
  const typst = await import('@myriaddreamin/typst-ts-node-compiler');
  return typst.NodeCompiler.create({
    workspace: WORKSPACE,
    fontArgs: [{ fontBlobs: await Promise.all(paths.map((path) => readFile(path))) }],
  });
}

/** Makes a PDF from Typst source. Users' text comes only through `data`, as strings, which are never read as markup. */
export async function typeset(
  source: string,
  data: unknown = null,
  pictures = new Map<string, Buffer>(),
): Promise<Buffer> {
  loading ??= loadCompiler();
  const compiler = await loading;
  try {
    for (const [name, bytes] of pictures) compiler.mapShadow(join(WORKSPACE, name), bytes);
    return compiler.pdf({
      mainFileContent: source,
      inputs: { data: JSON.stringify(data, (_key, value) => (typeof value === 'string' ? printable(value) : value)) },
    });
  } finally {
    compiler.resetShadow();
    compiler.evictCache(2);
  }
}
