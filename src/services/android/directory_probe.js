import {UnsupportedDirectory} from '../../files/errors';
import {createDocumentTree} from './document_tree';
import {
  createOperationId,
  getBackupPath,
  getTemporaryPath,
} from './working_files';

// Performs each kind of operation that a save needs, and returns the directory's
// name. Providers with opaque document IDs, such as cloud drives, fail here.
export async function probeDirectory(safX, rootUri) {
  const tree = createDocumentTree(safX, rootUri);
  const id = createOperationId();
  const temporaryPath = getTemporaryPath('', id);
  const backupPath = getBackupPath('', id);
  try {
    const {name} = await tree.requireRoot();
    await tree.writeNewFile(temporaryPath, Uint8Array.of(0));
    await tree.renameItem(temporaryPath, backupPath);
    await tree.removeItem(backupPath);
    if (await tree.findItem(backupPath)) {
      throw new Error(`unlink left path=${backupPath}`);
    }
    return name;
  } catch (error) {
    // The probe's failure is the one to report, whether or not these succeed.
    await Promise.allSettled(
      [temporaryPath, backupPath].map(tree.removeItemByName),
    );
    throw new UnsupportedDirectory(
      `Probe failed: rootUri=${rootUri} cause=${error.message}`,
    );
  }
}
