import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  assertPostgresReachable,
  getDatabaseUrl,
} from '../../dev/services/postgres';
import { buildPreview } from './buildPreview';

/** Builds the preview once for all workers. Resolves to the global teardown. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  await assertPostgresReachable(getDatabaseUrl());
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'shirafu-preview-'),
  );
  await buildPreview(outputDirectory);
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
