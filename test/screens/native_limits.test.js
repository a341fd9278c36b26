// Limits of the native views that Jest's renderer and the preview do not enforce.
import {screen} from '@testing-library/react-native';
import {MenuView} from '../fakes/views';
import {pressButton} from '../support/interactions';
import {renderApp} from '../support/render_app';

async function openSheet() {
  const app = await renderApp({files: {'Notes.md': 'text'}});
  await app.openSheet('Notes');
  return app;
}

function getMenuDepth(actions = []) {
  return Math.max(
    0,
    ...actions.map(action => 1 + getMenuDepth(action.subactions)),
  );
}

function listStringsOutsideText(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : node.children.flatMap(listStringsOutsideText);
}

it('nests menu actions at most two levels deep', async () => {
  await openSheet();

  const actions = screen
    .UNSAFE_getAllByType(MenuView)
    .flatMap(menu => menu.props.actions);

  expect(getMenuDepth(actions)).toBe(2);
});

it('renders no string outside a Text while Find is open', async () => {
  const app = await openSheet();

  await app.runShortcut('find');

  expect(listStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
});

it('names a slider by accessibilityLabel, since its native view ignores aria-label', async () => {
  await renderApp();

  await pressButton('Settings');

  expect(screen.getByLabelText('Line spacing')).toHaveProp(
    'accessibilityLabel',
    'Line spacing',
  );
});
