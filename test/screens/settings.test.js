import {fireEvent, screen} from '@testing-library/react-native';
import {
  enterText,
  performAction,
  pressButton,
  pressControl,
} from '../support/interactions';
import {renderApp} from '../support/render_app';

async function openSettings() {
  const app = await renderApp({files: {'Notes.md': 'text'}});
  await pressButton('Settings');
  return {
    ...app,
    getAppearance: () => app.editorPage.getLastMessage('setAppearance'),
  };
}

it('applies a theme to the editor at once', async () => {
  const app = await openSettings();

  await pressControl('radio', 'Graphite');

  expect(app.getAppearance()).toMatchObject({
    isDark: true,
    colors: {background: '#1E1F21'},
  });
});

it('gives the Typewriter theme its own font', async () => {
  const app = await openSettings();

  await pressControl('radio', 'Typewriter');

  expect(app.getAppearance().fontId).toBe('courier-prime');
});

it('keeps a chosen font when the theme changes', async () => {
  const app = await openSettings();
  await pressButton(/^Font/);
  await pressControl('radio', 'Atkinson Hyperlegible');
  await pressButton('Back');

  await pressControl('radio', 'Typewriter');

  expect(app.getAppearance().fontId).toBe('atkinson-hyperlegible');
});

it('applies a slider while it moves', async () => {
  const app = await openSettings();

  await performAction(() =>
    fireEvent(screen.getByLabelText('Line spacing'), 'valueChange', 1.2999999),
  );

  expect(app.getAppearance().lineSpacing).toBe(1.3);
});

it('keeps settings across launches', async () => {
  const app = await openSettings();
  await pressButton('Size: 17');
  await enterText('From 12 to 32', '24');
  await pressButton('Set');

  await app.relaunchApp();

  expect(app.getAppearance().size).toBe(24);
});

it('refuses a number outside its range', async () => {
  await openSettings();
  await pressButton('Column width: 68');

  await enterText('From 40 to 120', '121');
  await pressButton('Set');

  expect(screen.getByText('Enter a number from 40 to 120')).toBeOnTheScreen();
});

it('names the unit of the reading speed', async () => {
  await openSettings();

  await pressButton(/^Reading speed/);

  expect(screen.getByText('Words a minute')).toBeOnTheScreen();
});

it('sets a color from a hex field', async () => {
  const app = await openSettings();
  await pressButton('Colours');
  await pressButton('Links');

  await enterText('Hex colour', '06c');
  await pressButton('Set');

  expect(app.getAppearance().elementColors).toEqual({link: '#0066CC'});
});

it('lightens a swatch for a dark theme', async () => {
  const app = await openSettings();
  await pressButton('Colours');
  await pressControl('radio', 'Headings: Blue');
  await pressButton('Back');

  await pressControl('radio', 'Graphite');

  expect(app.getAppearance().elementColors).toEqual({heading: '#8AB8F5'});
});

it('resets the colors', async () => {
  const app = await openSettings();
  await pressButton('Colours');
  await pressControl('radio', 'Quotes: Green');

  await pressButton('Reset Colours');

  expect(app.getAppearance().elementColors).toEqual({});
});

it('changes the library directory', async () => {
  const app = await openSettings();
  app.directoryPicker.pickDirectory.mockResolvedValue({
    rootUri: 'file:///Work',
    bookmark: 'work',
    name: 'Work',
  });

  await pressButton(/^Folder/);
  await app.relaunchApp();
  await pressButton('Settings');

  expect(screen.getByRole('button', {name: 'Work'})).toBeOnTheScreen();
});

it('lists the shortcuts', async () => {
  await openSettings();

  await pressButton('Keyboard Shortcuts');

  expect(screen.getByText(/^(⌘|Ctrl\+)B$/)).toBeOnTheScreen();
});

it("shows a bundled font's license", async () => {
  await openSettings();
  await pressButton('About');
  await pressButton('Licences');

  await pressButton(/^Literata/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
