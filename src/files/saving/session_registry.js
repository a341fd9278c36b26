import {
  archiveWrittenText,
  listPendingPaths,
} from '../../database/pending_writes';
import {moveSheetData} from '../../database/sheet_data';
import {getMovedPath, isPathWithin} from '../../utils/paths';
import {FileExists} from '../errors';
import {SheetSession} from './sheet_session';

// Holds at most one session per sheet of a library, so that everything that
// writes a sheet shares its queue.
export class SessionRegistry {
  referenceCounts = new Map();
  isClosed = false;

  // `sessionOptions` is {libraryFiles, scope, onFileChange, onError}.
  constructor(sessionOptions) {
    this.sessionOptions = sessionOptions;
  }

  listSessions(ancestorPath = '') {
    return [...this.referenceCounts.keys()].filter(
      session => !session.isClosed && isPathWithin(session.path, ancestorPath),
    );
  }

  // The session loads its text at its first synchronizeFile.
  acquireSession(path) {
    const session =
      this.listSessions().find(openSession => openSession.path === path) ??
      new SheetSession({...this.sessionOptions, path});
    // libraryFiles may serve another library by now, and another registry this one.
    session.isClosed = this.isClosed;
    this.referenceCounts.set(
      session,
      (this.referenceCounts.get(session) ?? 0) + 1,
    );
    return session;
  }

  async releaseSession(session) {
    if (session.isDirty) {
      await session.saveText();
    }
    this.referenceCounts.set(session, this.referenceCounts.get(session) - 1);
    await this.closeUnusedSession(session);
  }

  // A session that holds the only copy of its text stays until a save succeeds.
  async closeUnusedSession(session) {
    if (
      this.referenceCounts.get(session) === 0 &&
      !session.journal.isTextOnlyInMemory()
    ) {
      this.referenceCounts.delete(session);
      await session.closeSession();
    }
  }

  // Runs `task(session)` on a sheet, whether or not it is open in a tab.
  async runWithSession(path, task) {
    const session = this.acquireSession(path);
    try {
      return await task(session);
    } finally {
      await this.releaseSession(session);
    }
  }

  // Runs `task(sessions)` while no session at or below `path` touches its file.
  runExclusively(path, task) {
    const sessions = this.listSessions(path);
    const enterQueue = index =>
      index === sessions.length
        ? task(sessions)
        : sessions[index].enqueueTask(() => enterQueue(index + 1));
    return enterQueue(0);
  }

  // Moves a sheet or group with its stored data and open sessions.
  async moveItem(fromPath, toPath) {
    const {libraryFiles, scope} = this.sessionOptions;
    // A missing sheet's text still owns its path.
    const occupiedPaths = [
      ...(await listPendingPaths(scope, {isWritten: false})),
      ...this.listSessions().map(session => session.path),
    ];
    if (occupiedPaths.some(path => isPathWithin(path, toPath))) {
      throw new FileExists(
        `Path has an open or unsaved sheet: toPath=${toPath}`,
      );
    }
    await this.runExclusively(fromPath, async () => {
      await libraryFiles.moveItem(fromPath, toPath);
      // No await separates these steps, so later rows use the new path and
      // earlier rows are re-keyed.
      for (const session of this.listSessions(fromPath)) {
        session.setPath(getMovedPath(session.path, fromPath, toPath));
      }
      await moveSheetData(scope, fromPath, toPath);
    });
  }

  async saveSessions() {
    const dirtySessions = this.listSessions().filter(
      session => session.isDirty,
    );
    await Promise.all(
      dirtySessions.map(async session => {
        await session.saveText();
        await this.closeUnusedSession(session);
      }),
    );
  }

  // Runs the previous launch's pending writes through synchronizeFile, and
  // resolves to the paths whose text is still unsaved.
  async recoverPendingWrites() {
    const {scope} = this.sessionOptions;
    for (const path of await listPendingPaths(scope, {isWritten: true})) {
      await archiveWrittenText(scope, path);
    }
    const unwrittenPaths = await listPendingPaths(scope, {isWritten: false});
    await Promise.all(
      unwrittenPaths.map(path =>
        this.runWithSession(path, session => session.synchronizeFile()),
      ),
    );
    return listPendingPaths(scope, {isWritten: false});
  }

  async closeSessions() {
    this.isClosed = true;
    await Promise.all(
      this.listSessions().map(session => session.closeSession()),
    );
  }
}
