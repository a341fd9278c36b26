import {createAndroidDevice} from '../fakes/native/android_device';

const INITIAL_FILES = {
  'Plan.md': 'old',
  'Novel/One.md': 'one',
  'Novel/Part/Two.md': 'two',
  'Archive/Day.md': 'day',
};
const {'Plan.md': planText, ...OTHER_FILES} = INITIAL_FILES;
const CONFLICT_COPY_PATTERN = /^Plan \(conflicted copy [\d-]{10} \d{6}\)\.md$/;

function encodeText(text) {
  return new Uint8Array(Buffer.from(text));
}

function savePlan(libraryFiles) {
  return libraryFiles.replaceFile('Plan.md', encodeText('new'), {
    bytes: encodeText(planText),
  });
}

// Each row: a write, and the library after it.
const WRITES = [
  ['a replacement', savePlan, {...OTHER_FILES, 'Plan.md': 'new'}],
  [
    'a creation',
    libraryFiles => libraryFiles.createFile('Idea.md', encodeText('idea')),
    {...INITIAL_FILES, 'Idea.md': 'idea'},
  ],
  [
    'a change of case',
    libraryFiles => libraryFiles.moveItem('Plan.md', 'PLAN.md'),
    {...OTHER_FILES, 'PLAN.md': 'old'},
  ],
  [
    'a file move',
    libraryFiles => libraryFiles.moveItem('Plan.md', 'Novel/Plan.md'),
    {...OTHER_FILES, 'Novel/Plan.md': 'old'},
  ],
  [
    'a directory move',
    libraryFiles => libraryFiles.moveItem('Novel', 'Archive/Novel'),
    {
      'Plan.md': 'old',
      'Archive/Day.md': 'day',
      'Archive/Novel/One.md': 'one',
      'Archive/Novel/Part/Two.md': 'two',
    },
  ],
];

function getTextsByPath({files}) {
  return Object.fromEntries(
    files.listFilePaths().map(path => [path, files.getFileText(path)]),
  );
}

// Resolves to 'crashed', 'completed' or the name of the error; or to null if the
// operation has no step `stepIndex`.
function runInterrupted(device, stepIndex, interruptStep, startOperation) {
  return new Promise(resolve => {
    let stepCount = 0;
    const finishRun = outcome => {
      device.setInterceptor(null);
      resolve(stepCount > stepIndex ? outcome : null);
    };
    device.setInterceptor(() => {
      if (stepCount++ === stepIndex && interruptStep(device) === 'crashed') {
        finishRun('crashed');
      }
    });
    startOperation().then(
      () => finishRun('completed'),
      error => finishRun(error.name),
    );
  });
}

// Runs the write once for each of its native steps, on a new device each time.
async function interruptEachStep(performWrite, interruptStep) {
  const runs = [];
  for (let stepIndex = 0; ; stepIndex++) {
    const device = createAndroidDevice(INITIAL_FILES);
    const libraryFiles = await device.openLibraryFiles();
    const outcome = await runInterrupted(device, stepIndex, interruptStep, () =>
      performWrite(libraryFiles),
    );
    if (outcome === null) {
      expect(runs.length).toBeGreaterThan(5);
      return runs;
    }
    runs.push({device, libraryFiles, outcome});
  }
}

function crashProcess(device) {
  device.crashProcess();
  return 'crashed';
}

function throwIoError() {
  throw Object.assign(new Error('I/O error'), {code: 'EUNSPECIFIED'});
}

describe.each(WRITES)('%s', (description, performWrite, expectedFiles) => {
  function expectAtomicResult(device) {
    expect([INITIAL_FILES, expectedFiles]).toContainEqual(
      getTextsByPath(device),
    );
  }

  it('is complete or rolled back after a crash at any step', async () => {
    for (const {device} of await interruptEachStep(
      performWrite,
      crashProcess,
    )) {
      await device.openLibraryFiles();

      expectAtomicResult(device);
    }
  });

  it('is complete or rolled back after further crashes during recovery', async () => {
    for (const {device} of await interruptEachStep(
      performWrite,
      crashProcess,
    )) {
      let stepIndex = 0;
      while (
        await runInterrupted(
          device,
          stepIndex,
          crashProcess,
          device.openLibraryFiles,
        )
      ) {
        stepIndex += 1;
      }

      expectAtomicResult(device);
    }
  });

  it('is complete or rolled back after a failure at any step', async () => {
    for (const {device} of await interruptEachStep(
      performWrite,
      throwIoError,
    )) {
      expectAtomicResult(device);
    }
  });

  it('is complete or rolled back when a revoked permission is granted again', async () => {
    const revokeGrant = device => (device.state.grantedUris = []);
    for (const run of await interruptEachStep(performWrite, revokeGrant)) {
      run.device.state.grantedUris = [run.device.library.rootUri];

      await run.libraryFiles.listDirectory('');

      expectAtomicResult(run.device);
    }
  });
});

it('promotes the new text after a crash between the two renames', async () => {
  const runs = await interruptEachStep(savePlan, crashProcess);
  const {device} = runs.find(run => !run.device.files.getItem('Plan.md'));

  await device.openLibraryFiles();

  expect(device.files.getFileText('Plan.md')).toBe('new');
});

it('restores the backup when power loss emptied the new text', async () => {
  const runs = await interruptEachStep(savePlan, crashProcess);
  const {device} = runs.find(run => !run.device.files.getItem('Plan.md'));
  const paths = device.files.listFilePaths();
  device.files.setFile(
    paths.find(path => path.endsWith('.tmp')),
    '',
  );

  await device.openLibraryFiles();

  expect(getTextsByPath(device)).toEqual(INITIAL_FILES);
});

describe('a sync tool', () => {
  function writeSyncedText(device) {
    device.files.setFile('Plan.md', 'synced');
  }

  it('keeps its text when it writes at any step of a save', async () => {
    for (const {device, outcome} of await interruptEachStep(
      savePlan,
      writeSyncedText,
    )) {
      expect(getTextsByPath(device)).toEqual({
        ...OTHER_FILES,
        'Plan.md': 'synced',
      });
      expect(['WriteConflict', 'completed']).toContain(outcome);
    }
  });

  it('keeps its text when the app crashes at any later step', async () => {
    function saveAfterSync(libraryFiles) {
      const staleFile = {bytes: encodeText('stale')};
      return libraryFiles.replaceFile('Plan.md', encodeText('new'), staleFile);
    }

    for (const {device} of await interruptEachStep(
      saveAfterSync,
      crashProcess,
    )) {
      await device.openLibraryFiles();

      expect(getTextsByPath(device)).toEqual(INITIAL_FILES);
    }
  });

  it('keeps its text when it writes between a crash and the launch', async () => {
    for (const {device} of await interruptEachStep(savePlan, crashProcess)) {
      writeSyncedText(device);

      await device.openLibraryFiles();

      const textsByPath = getTextsByPath(device);
      expect(textsByPath['Plan.md']).toBe('synced');
      const unexpectedPaths = Object.keys(textsByPath).filter(
        path => !(path in INITIAL_FILES) && !CONFLICT_COPY_PATTERN.test(path),
      );
      expect(unexpectedPaths).toEqual([]);
    }
  });

  it('keeps a file that it creates at any step of a move there', async () => {
    const runs = await interruptEachStep(
      libraryFiles => libraryFiles.moveItem('Plan.md', 'Novel/Plan.md'),
      ({files}) =>
        files.getItem('Novel/Plan.md') ??
        files.setFile('Novel/Plan.md', 'synced'),
    );

    for (const {device, outcome} of runs) {
      expect(getTextsByPath(device)).toEqual(
        outcome === 'FileExists'
          ? {...INITIAL_FILES, 'Novel/Plan.md': 'synced'}
          : {...OTHER_FILES, 'Novel/Plan.md': 'old'},
      );
    }
  });
});
