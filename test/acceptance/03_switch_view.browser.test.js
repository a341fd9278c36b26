import {HEADER_HEIGHT} from '../../src/theme/metrics';
import {waitUntil} from '../support/editor_host';
import {setUpPreviewSuite} from '../support/preview_suite';

const openApp = setUpPreviewSuite();

const FILLER = '## Section\n\nSome **bold** filler text.\n\n'.repeat(12);
const TEXT = `${FILLER}The keeper wrote *causeway* in the log.\n\n${FILLER}`;

it('keeps the selected text selected and visible from Raw to Formatted', async () => {
  const app = await openApp({files: {'Notes.md': TEXT}});
  await app.openSheet('Notes');
  await app.tapControl('tab', 'Raw');
  const word = app.editorFrame.getByText('causeway');
  await app.page.mouse.move(200, 400);
  await waitUntil(async () => {
    await app.page.mouse.wheel(0, 200);
    expect(await word.count()).toBe(1);
  });
  await word.dblclick({position: {x: 40, y: 8}});
  expect(await app.getSelectedText()).toBe('causeway');

  await app.tapControl('tab', 'Formatted');

  await app.editorFrame.locator('.pane-formatted').waitFor();
  await waitUntil(async () => {
    const {y, height} = await word.boundingBox();
    expect(await app.getSelectedText()).toBe('causeway');
    expect(y).toBeGreaterThan(HEADER_HEIGHT);
    expect(y + height).toBeLessThan(app.page.viewportSize().height);
  });
});
