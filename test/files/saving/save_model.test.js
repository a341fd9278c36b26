// SCHEDULE_COUNT sets the number of schedules for each storage.
import fc from 'fast-check';
import {openDatabase} from '../../../src/database/open_database';
import {createMemorySqlite} from '../../fakes/memory_sqlite';
import {runSchedule} from './model/schedules';
import {createAndroidStorage, createMemoryStorage} from './model/storages';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 150);
const TIMEOUT_MS = 60000 + 200 * SCHEDULE_COUNT;

const COMMAND_WEIGHTS = {
  typeText: 12,
  typeWithLostMessage: 1,
  advanceTime: 9,
  releaseSteps: 14,
  finishSteps: 8,
  failStep: 3,
  pollFile: 4,
  chooseResolution: 6,
  writeExternally: 5,
  writeSameTextExternally: 1,
  deleteExternally: 2,
  renameExternally: 1,
  renameSheet: 2,
  restoreVersion: 1,
  enterBackground: 2,
  reopenTab: 2,
  reopenLibrary: 1,
  restartProcess: 2,
};

const commandNameArbitrary = fc.constantFrom(
  ...Object.entries(COMMAND_WEIGHTS).flatMap(([name, weight]) =>
    Array(weight).fill(name),
  ),
);
const scheduleArbitrary = fc.array(
  fc.tuple(fc.noBias(commandNameArbitrary), fc.nat(14)),
  {
    maxLength: 80,
    size: 'max',
  },
);

// Schedules that are too rare for the default count to generate.
const RARE_SCHEDULES = [
  // Typing starts before a launch has archived the previous launch's text.
  [
    ['typeText', 0],
    ['advanceTime', 1],
    ['finishSteps', 0],
    ['writeExternally', 0],
    ['restartProcess', 0],
    ['releaseSteps', 5],
    ['typeText', 0],
    ['advanceTime', 1],
  ],
  // An external write occurs between a save's read and its replaceFile.
  [
    ['typeText', 0],
    ['advanceTime', 1],
    ['releaseSteps', 0],
    ['releaseSteps', 0],
    ['releaseSteps', 0],
    ['writeExternally', 0],
    ['finishSteps', 0],
  ],
  // Save Again writes text whose autosave is not yet due.
  [
    ['pollFile', 0],
    ['renameExternally', 0],
    ['releaseSteps', 1],
    ['typeText', 0],
    ['chooseResolution', 0],
    ['finishSteps', 0],
    ['advanceTime', 1],
    ['writeExternally', 0],
  ],
];

const sqlite = createMemorySqlite();

beforeAll(() => jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']}));
afterAll(() => sqlite.releaseDatabases());

it.each([
  ['the in-memory fake', createMemoryStorage],
  ['the Android adapter', createAndroidStorage],
])(
  'loses no due text and overwrites no external change on %s',
  async (_name, createStorage) => {
    const database = await openDatabase(sqlite);

    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, async commands => {
        await database.execute('DELETE FROM versions', []);
        await database.execute('DELETE FROM pending_writes', []);

        expect(await runSchedule({createStorage, database, commands})).toEqual({
          workingFilePaths: [],
          isSettled: true,
        });
      }),
      {
        seed: 20270111,
        numRuns: SCHEDULE_COUNT + RARE_SCHEDULES.length,
        examples: RARE_SCHEDULES.map(commands => [commands]),
        includeErrorInReport: true,
      },
    );
  },
  TIMEOUT_MS,
);
