import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';
import { SetupError } from '../../common/errors';

export const MANIFEST = 'backup.json';

const sha256 = z.hash('sha256');
const manifestSchema = z.object({
  release: z.string(),
  createdAt: z.iso.datetime(),
  database: sha256,
  signingKey: sha256,
  /** By storage key, which must not be able to name a path outside the media folder. */
  images: z.record(z.string().regex(/^[\w-]+\.\w+$/), sha256),
});

/** Lists every file of a backup. It is written last, so a folder without it is no backup. */
export type Manifest = z.infer<typeof manifestSchema>;

export function writeManifest(folder: string, manifest: Manifest): void {
  const draft = join(folder, `${MANIFEST}.partial`);
  writeFileSync(draft, JSON.stringify(manifest, null, 2), { mode: 0o600, flush: true });
  renameSync(draft, join(folder, MANIFEST));
}

export function readManifest(folder: string): Manifest {
  const path = join(folder, MANIFEST);
  if (!existsSync(path)) throw new SetupError(`${folder} is not a finished backup: it has no ${MANIFEST}.`);
  const text = readFileSync(path, 'utf8');
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch {
    throw new SetupError(`This backup cannot be used: ${path} is damaged.`);
  }
}
