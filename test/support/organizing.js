import {screen} from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressControl,
  selectMenuItem,
} from './interactions';

// `menuButtonName` is a sheet's card, More, Group actions or Tag actions.
export async function renameItem(menuButtonName, newName, item = 'Rename') {
  await selectMenuItem(menuButtonName, item);
  await enterText('Name', newName);
  await pressButton('Rename');
}

export async function moveItem(menuButtonName, groupLabel) {
  await selectMenuItem(menuButtonName, 'Move');
  await pressControl('radio', groupLabel);
  await pressButton('Move');
}

export async function setGoal({mode = 'At least', target}) {
  await pressButton('Set a Goal');
  await pressControl('tab', mode);
  await enterText('Target', target);
  await pressButton('Save');
}

export function getAlertText() {
  return screen.getByRole('alert').props.children;
}

export function getLastToast({toasts}) {
  return toasts.showToast.mock.lastCall?.[0];
}

// Every file of the library as {path: text}.
export function readLibrary({libraryFiles}) {
  return Object.fromEntries(
    libraryFiles
      .listFilePaths()
      .map(path => [path, libraryFiles.getFileText(path)]),
  );
}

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
