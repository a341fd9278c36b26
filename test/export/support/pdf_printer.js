import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createDiskExportFiles} from '../../../dev/server/disk_export_files';

// Prints a `createPdf` request with Chromium, and resolves to the file's bytes.
export async function printPdf(request) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'deckle-pdf-'));
  try {
    return fs.readFileSync(
      await createDiskExportFiles(directory).createPdf(request),
    );
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
}
