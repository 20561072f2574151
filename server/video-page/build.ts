import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { VIDEO_PAGE_DIRECTORY } from '../src/features/videoSessions/videoPageDirectory.js';

const SOURCE_DIRECTORY = fileURLToPath(new URL('src', import.meta.url));

/** The app needs iOS 15.1. Chrome 72 is the first Android WebView with Unified Plan by default. */
const BROWSER_TARGETS = ['ios15', 'chrome72'];

/** A running server may be reading filePath, so it must never be partly written. */
async function writeFileAtomically(
  filePath: string,
  contents: string | Buffer,
): Promise<void> {
  const temporaryPath = join(VIDEO_PAGE_DIRECTORY, '..', `${randomUUID()}.tmp`);
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, filePath);
}

async function writeCompressedVariants(
  fileName: string,
  text: string,
): Promise<void> {
  const filePath = join(VIDEO_PAGE_DIRECTORY, fileName);
  await writeFileAtomically(filePath, text);
  await writeFileAtomically(`${filePath}.gz`, gzipSync(text, { level: 9 }));
  await writeFileAtomically(`${filePath}.br`, brotliCompressSync(text));
}

/** Bundles the page into VIDEO_PAGE_DIRECTORY. Run it before the server starts. */
export async function buildVideoPage(): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: SOURCE_DIRECTORY,
    entryPoints: ['main.ts', 'main.css'],
    entryNames: '[name]-[hash]',
    outdir: VIDEO_PAGE_DIRECTORY,
    target: BROWSER_TARGETS,
    bundle: true,
    minify: true,
    write: false,
  });

  await mkdir(VIDEO_PAGE_DIRECTORY, { recursive: true });
  let html = await readFile(join(SOURCE_DIRECTORY, 'index.html'), 'utf8');
  for (const outputFile of outputFiles) {
    const hashedName = basename(outputFile.path);
    await writeCompressedVariants(hashedName, outputFile.text);
    html = html.replace(`main${extname(hashedName)}`, hashedName);
  }
  await writeCompressedVariants('index.html', html);
}
