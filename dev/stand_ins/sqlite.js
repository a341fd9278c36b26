export function createSqlite(server) {
  const remoteSqlite = server.bindMethods('sqlite', [
    'openConnection',
    'execute',
    'executeBatch',
    'closeConnection',
    'renameDamagedDatabase',
  ]);

  return {
    renameDamagedDatabase: remoteSqlite.renameDamagedDatabase,

    async openConnection(fileName) {
      const connectionId = await remoteSqlite.openConnection(fileName);
      return {
        execute: (sql, parameters) =>
          remoteSqlite.execute(connectionId, sql, parameters),
        executeBatch: statements =>
          remoteSqlite.executeBatch(connectionId, statements),
        close: () => remoteSqlite.closeConnection(connectionId),
      };
    },
  };
}
