export async function findLibraryId(database, rootUri) {
  const [row] = await database.execute(
    'SELECT id FROM libraries WHERE root_uri = ?',
    [rootUri],
  );
  return row?.id ?? null;
}

// Returns the library's id, which is stable for a rootUri.
export async function saveLibrary(database, {rootUri, bookmark, name}) {
  await database.execute(
    `INSERT INTO libraries (root_uri, bookmark, name) VALUES (?, ?, ?)
     ON CONFLICT (root_uri) DO UPDATE
     SET bookmark = excluded.bookmark, name = excluded.name`,
    [rootUri, bookmark, name],
  );
  return findLibraryId(database, rootUri);
}

// Keeps a library's data with its directory after that has moved.
export function updateRootUri({database, libraryId}, rootUri) {
  return database.execute('UPDATE libraries SET root_uri = ? WHERE id = ?', [
    rootUri,
    libraryId,
  ]);
}

export function updateLastScan({database, libraryId}, lastScan) {
  return database.execute('UPDATE libraries SET last_scan = ? WHERE id = ?', [
    lastScan,
    libraryId,
  ]);
}
