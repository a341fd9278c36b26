import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';

// Runs the independent readers on files in a temporary directory.
export function createReaders() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'deckle-readers-'));
  const profileUrl = pathToFileURL(path.join(directory, 'profile'));

  function runProgram(program, ...programArguments) {
    return execFileSync(program, programArguments, {
      cwd: directory,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  }

  return {
    runProgram,
    writeFile: (fileName, bytes) =>
      fs.writeFileSync(path.join(directory, fileName), bytes),
    removeDirectory: () => fs.rmSync(directory, {recursive: true}),

    // Returns the document as LibreOffice's own flat XML.
    readWithLibreOffice(fileName) {
      runProgram(
        'soffice',
        `-env:UserInstallation=${profileUrl}`,
        '--headless',
        '--convert-to',
        'fodt',
        fileName,
      );
      return fs.readFileSync(
        path.join(directory, `${path.parse(fileName).name}.fodt`),
        'utf8',
      );
    },
  };
}
