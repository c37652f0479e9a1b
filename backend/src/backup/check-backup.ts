import { readArchive, textOf } from './archive';
import { BackupError } from './backup-error';
import { FORMAT, Manifest, MANIFEST_ENTRY, Origin } from './manifest';

async function manifestOfWholeFile(file: string): Promise<unknown> {
  let manifest: unknown;
  try {
    for await (const entry of readArchive(file)) {
      if (manifest !== undefined) continue;
      if (entry.name !== MANIFEST_ENTRY) break;
      manifest = JSON.parse(await textOf(entry));
    }
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw new BackupError(
      syscall
        ? `${file} cannot be read (${message}).`
        : `${file} is damaged, cut short or not a ride-hailing backup.`,
      { cause: error },
    );
  }
  return manifest;
}

/** Reads the file to its end, and returns its manifest if it is whole and no newer than `schemaVersion`. */
export async function checkBackup(file: string, schemaVersion: number): Promise<Manifest> {
  const given = await manifestOfWholeFile(file);
  const origin = Origin.safeParse(given).data;
  if (origin && (origin.format > FORMAT || origin.schemaVersion > schemaVersion))
    throw new BackupError(
      `${file} was written by a newer release, ${origin.release}. Upgrade ride-hailing to restore it.`,
    );
  const manifest = Manifest.safeParse(given).data;
  if (!manifest) throw new BackupError(`${file} is not a ride-hailing backup.`);
  return manifest;
}
