import {screen} from '@testing-library/react-native';
import {enterText, pressButton, submitField} from '../support/interactions';
import {renderApp} from '../support/render_app';

const FILES = {
  'The far side.md': 'side',
  'Ideas.md': 'A keeper who logs everything',
  'Novel/Tide tables.md': 'tide',
};

it('lists "Ideas" first for "ide"', async () => {
  await renderApp({files: FILES});
  await pressButton('Quick Open');

  await enterText('Sheet name', 'ide');

  const matches = screen.getAllByRole('button', {name: /, (Writing|Novel)$/});
  expect(matches.map(match => match.props.accessibilityLabel)).toEqual([
    'Ideas, Writing',
    'Tide tables, Novel',
    'The far side, Writing',
  ]);
});

it('opens "Ideas" on Enter', async () => {
  const app = await renderApp({files: FILES});
  await pressButton('Quick Open');
  await enterText('Sheet name', 'ide');

  await submitField('Sheet name');

  expect(app.editorPage.getText()).toBe('A keeper who logs everything');
  expect(screen.queryByLabelText('Sheet name')).toBeNull();
});
