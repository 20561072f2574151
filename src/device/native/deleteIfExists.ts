import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Deletes a file, or a directory recursively. */
export async function deleteIfExists(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // Android has no distinct error code for a missing path.
    if (await exists(path)) throw error;
  }
}
