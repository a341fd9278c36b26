import {screen} from '@testing-library/react-native';
import {MenuView} from '../fakes/views';
import {pressButton} from '../support/interactions';
import {renderApp} from '../support/render_app';

async function crashWithUnsavedText() {
  let shouldThrow = false;
  const app = await renderApp({
    files: {'Notes.md': 'text'},
    prepareServices({views}) {
      views.MenuView = props => {
        if (shouldThrow) {
          throw new Error('Injected rendering failure');
        }
        return <MenuView {...props} />;
      };
    },
  });
  await app.openSheet('Notes');
  await app.typeText('!');
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  shouldThrow = true;
  await app.runShortcut('toggleTypewriter');
  shouldThrow = false;
  return app;
}

it('saves unsaved text when a screen fails to render', async () => {
  const app = await crashWithUnsavedText();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(app.libraryFiles.getFileText('Notes.md')).toBe('text!');
});

it('returns to the sheet after a rendering failure', async () => {
  const app = await crashWithUnsavedText();

  await pressButton('Continue');

  expect(screen.getByRole('button', {name: 'More'})).toBeOnTheScreen();
  expect(app.editorPage.getText()).toBe('text!');
});
