import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { printable } from './printable.ts';

/** More than the shipped languages need, since people write names and remarks in their own script. */
const SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Tamil',
  'Telugu',
  'Kannada',
  'Malayalam',
  'Gujarati',
  'Gurmukhi',
  'Oriya',
  'Arabic',
];
const FAMILIES = ['Noto Sans', ...SCRIPTS.map((script) => `Noto Sans ${script}`), 'Noto Emoji'];

export const TEXT_FONTS = `(${FAMILIES.map((family) => `"${family}"`)})`;

/** A folder that does not exist: a page can read only the pictures that it is handed. */
const WORKSPACE = join(import.meta.dirname, 'pictures');

let loading: Promise<NodeCompiler> | undefined;

async function loadCompiler(): Promise<NodeCompiler> {
  const { resolve } = createRequire(import.meta.url);
  const paths = FAMILIES.map((family) => family.split(' ')).flatMap((words) =>
    ['400Regular', '700Bold'].map((weight) =>
      resolve(`@expo-google-fonts/${words.join('-').toLowerCase()}/${weight}/${words.join('')}_${weight}.ttf`),
    ),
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
