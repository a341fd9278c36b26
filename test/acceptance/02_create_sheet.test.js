import {advanceTime, enterText, pressButton} from '../support/interactions';
import {renderApp} from '../support/render_app';

it('has the typed text in Ideas.md after 1 s', async () => {
  const app = await renderApp({files: {}});
  await pressButton('New sheet');
  await enterText('Name', 'Ideas');
  await pressButton('Create');

  await app.typeText('# Title');
  await advanceTime(1000);

  expect(app.libraryFiles.getFileText('Ideas.md')).toBe('# Title');
});
