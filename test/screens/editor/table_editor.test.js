import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  performAction,
  pressButton,
  pressControl,
} from '../../support/interactions';
import {renderApp} from '../../support/render_app';

const TABLE = '| City | Days |\n| --- | --- |\n| Oslo | 3 |';

async function openGrid(table = TABLE, {rowIndex = 1, columnIndex = 0} = {}) {
  const app = await renderApp({files: {'Trip.md': `Plan\n\n${table}\n`}});
  await app.openSheet('Trip');
  await performAction(() =>
    app.editorPage.sendDocumentMessage('tableCellTapped', {
      revision: 0,
      from: 6,
      to: 6 + table.length,
      rowIndex,
      columnIndex,
    }),
  );
  const layout = {width: 390, height: 600};
  await performAction(() =>
    fireEvent(screen.getByTestId('tableGrid'), 'layout', {
      nativeEvent: {layout},
    }),
  );
  return app;
}

function getTableLines(app) {
  return app.editorPage.getText().trimEnd().split('\n').slice(2);
}

it('saves the cell being typed in, with aligned pipes', async () => {
  const app = await openGrid();
  await pressButton('Add row');
  await enterText('Row 2, column 1', '東京');

  await pressButton('Save');

  expect(getTableLines(app)).toEqual([
    '| City | Days |',
    '| ---- | ---- |',
    '| Oslo | 3    |',
    '| 東京 |      |',
  ]);
});

it('saves as one undoable change', async () => {
  const app = await openGrid();
  await enterText('Row 1, column 1', 'Bergen');
  await enterText('Row 1, column 2', '4');

  await pressButton('Save');

  expect(app.editorPage.getMessages('applyChanges')).toEqual([
    expect.objectContaining({isUndoable: true}),
  ]);
});

it('closes on Save without a question', async () => {
  await openGrid();
  await enterText('Row 1, column 1', 'Bergen');

  await pressButton('Save');

  expect(screen.queryByText('Table')).toBeNull();
});

it.each([
  [
    'Add column',
    ['| City |     | Days |', '| ---- | --- | ---- |', '| Oslo |     | 3    |'],
  ],
  ['Remove column', ['| Days |', '| ---- |', '| 3    |']],
  ['Remove row', ['| City | Days |', '| ---- | ---- |']],
])('applies "%s" at the active cell', async (buttonName, expectedLines) => {
  const app = await openGrid();

  await pressButton(buttonName);
  await pressButton('Save');

  expect(getTableLines(app)).toEqual(expectedLines);
});

it('aligns the column of the tapped cell', async () => {
  const app = await openGrid(TABLE, {columnIndex: 1});

  await pressControl('tab', 'Align right');
  await pressButton('Save');

  expect(getTableLines(app)).toEqual([
    '| City | Days |',
    '| ---- | ---: |',
    '| Oslo |    3 |',
  ]);
});

it('escapes the pipes in a cell', async () => {
  const app = await openGrid('| a | b |\n|-|-|\n| [[Plan|the plan]] | x\\|y |');

  await pressButton('Save');

  expect(getTableLines(app)[2]).toBe('| [[Plan\\|the plan]] | x\\|y |');
});

it('keeps a cell past the last header cell', async () => {
  const app = await openGrid('| a |\n|-|\n| b | extra |');

  await pressButton('Save');

  expect(getTableLines(app)[2]).toBe('| b   | extra |');
});

it('keeps the prefix of a table in a quote', async () => {
  const app = await openGrid('> | a |\n> |-|\n> | b |');

  await pressButton('Save');

  expect(getTableLines(app)).toEqual(['> | a   |', '> | --- |', '> | b   |']);
});

it('changes nothing when edits are discarded', async () => {
  const app = await openGrid();
  await enterText('Row 1, column 1', 'Bergen');

  await pressButton('Cancel');
  await app.answerDialog('Discard');

  expect(app.editorPage.getText()).toBe(`Plan\n\n${TABLE}\n`);
  expect(screen.queryByText('Table')).toBeNull();
});

it('finds the table again after a reload has moved it', async () => {
  const app = await openGrid('| a |\n|-|');
  await enterText('Header, column 1', 'new');
  app.libraryFiles.setFile('Trip.md', 'A longer plan\n\n| a |\n|-|\n');
  await advanceTime(5000);

  await pressButton('Save');

  expect(app.editorPage.getText()).toBe('A longer plan\n\n| new |\n| --- |\n');
});

it('keeps both tables when a reload has changed the original', async () => {
  const app = await openGrid('| a |\n|-|');
  await enterText('Header, column 1', 'new');
  app.libraryFiles.setFile('Trip.md', '| b |\n|-|');
  await advanceTime(5000);

  await pressButton('Save');

  expect(app.editorPage.getText()).toBe('| b |\n|-|\n\n| new |\n| --- |\n');
});

it('ignores a second tap on Save while the first is being applied', async () => {
  const app = await openGrid();
  await enterText('Row 1, column 1', 'Bergen');
  const saveButton = screen.getByRole('button', {name: 'Save'});

  await performAction(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(app.editorPage.getMessages('applyChanges')).toHaveLength(1);
});
