// Makes `method` of libraryFiles reject, for `path` or for every path.
export function failFileCalls({libraryFiles}, method, path) {
  libraryFiles.setInterceptor(call => {
    if (call.method === method && (path ?? call.path) === call.path) {
      throw new Error(`${method} failed: path=${call.path}`);
    }
  });
}

export function delayFileCalls({libraryFiles}, method, delay) {
  libraryFiles.setInterceptor(
    call =>
      call.method === method &&
      new Promise(resolve => setTimeout(resolve, delay)),
  );
}

export function restoreFileCalls({libraryFiles}) {
  libraryFiles.setInterceptor(null);
}

// Makes the database reject the statements that match `state.pattern`, once set.
export function injectSqlFailures({sqlite}, state) {
  const {openConnection} = sqlite;
  const checkStatement = sql => {
    if (state.pattern?.test(sql)) {
      throw new Error(`Statement failed: sql=${sql}`);
    }
  };
  sqlite.openConnection = async fileName => {
    const connection = await openConnection(fileName);
    return {
      ...connection,
      async execute(sql, parameters) {
        checkStatement(sql);
        return connection.execute(sql, parameters);
      },
      async executeBatch(statements) {
        statements.forEach(({sql}) => checkStatement(sql));
        return connection.executeBatch(statements);
      },
    };
  };
}
