// Handles one page's calls. A call is {callId, service, method, parameters}, its
// reply {callId, result} or {callId, error}; both are MessagePack.
const {decode, encode} = require('@msgpack/msgpack');
const {createDiskLibraryFiles} = require('./disk_library_files');
const {createServiceError} = require('./service_error');

const INVALID_MESSAGE_CLOSE_CODE = 1007;

function createPageLibraryFiles(libraryChoices) {
  const libraryFiles = createDiskLibraryFiles();
  return {
    ...libraryFiles,
    async openLibrary(library) {
      if (!libraryChoices.isRootAllowed(library.rootUri)) {
        await libraryFiles.closeLibrary();
        throw createServiceError(
          'FolderAccess',
          `openLibrary refused: rootUri=${library.rootUri} is not served`,
        );
      }
      return libraryFiles.openLibrary(library);
    },
  };
}

function createPageSqlite(sqlite) {
  const connections = new Map();
  let nextConnectionId = 1;

  function getConnection(connectionId) {
    if (!connections.has(connectionId)) {
      throw new Error(`Connection is closed: connectionId=${connectionId}`);
    }
    return connections.get(connectionId);
  }

  async function closeConnection(connectionId) {
    const connection = getConnection(connectionId);
    connections.delete(connectionId);
    await connection.close();
  }

  return {
    async openConnection(fileName) {
      const connectionId = nextConnectionId++;
      connections.set(connectionId, await sqlite.openConnection(fileName));
      return connectionId;
    },
    execute: (connectionId, sql, parameters) =>
      getConnection(connectionId).execute(sql, parameters),
    executeBatch: (connectionId, statements) =>
      getConnection(connectionId).executeBatch(statements),
    closeConnection,
    closeConnections: () =>
      Promise.all([...connections.keys()].map(closeConnection)),
    renameDamagedDatabase: sqlite.renameDamagedDatabase,
  };
}

function callMethod(services, {service, method, parameters}) {
  if (
    !Object.hasOwn(services, service) ||
    !Object.hasOwn(services[service], method)
  ) {
    throw new Error(`Unknown method: service=${service} method=${method}`);
  }
  // MessagePack encodes an undefined parameter as null.
  return services[service][method](
    ...parameters.map(parameter => parameter ?? undefined),
  );
}

function servePageSocket(socket, sharedServices) {
  const {watchLibrary, ...libraryFiles} = createPageLibraryFiles(
    sharedServices.libraryChoices,
  );
  const sqlite = createPageSqlite(sharedServices.sqlite);
  const services = {...sharedServices, libraryFiles, sqlite};

  function sendMessage(message) {
    socket.send(encode(message, {ignoreUndefined: true}));
  }

  // File and SQL methods finish their work before they return a promise, so calls
  // take effect in the order of their messages.
  async function handleCall(data) {
    const {callId, ...call} = decode(data);
    try {
      sendMessage({callId, result: await callMethod(services, call)});
    } catch ({name, message, details}) {
      sendMessage({callId, error: {name, message, details}});
    }
  }

  watchLibrary(() => sendMessage({event: 'libraryChanged'}));
  socket.on('message', data =>
    handleCall(data).catch(() =>
      socket.close(INVALID_MESSAGE_CLOSE_CODE, 'Message is not a call'),
    ),
  );
  socket.on('error', error =>
    console.error(`Socket failed: cause=${error.message}`),
  );
  socket.on('close', () =>
    Promise.all([libraryFiles.closeLibrary(), sqlite.closeConnections()]),
  );
}

module.exports = {servePageSocket};
