import {allowWarnings} from '../support/console_output';
import {failFileCalls} from '../support/fault_injection';
import {selectMenuItem, WIDE_TABLET_WINDOW} from '../support/interactions';
import {renderApp} from '../support/render_app';

function getWrittenText({exportFiles}) {
  return Buffer.from(exportFiles.writeFile.mock.lastCall[1]).toString();
}

describe('Share File', () => {
  it('shares the bytes of the sheet as they are', async () => {
    const app = await renderApp({files: {'Plan.md': '\ufeff%%a%%\r\nb\n'}});

    await selectMenuItem('Plan', 'Share File');

    expect(getWrittenText(app)).toBe('\ufeff%%a%%\r\nb\n');
    expect(app.exportFiles.shareFile).toHaveBeenCalledWith({
      filePath: '/cache/Plan.md',
      mimeType: 'text/markdown',
    });
  });

  it('includes edits that cannot be saved', async () => {
    allowWarnings();
    const app = await renderApp({
      files: {'Plan.md': 'one'},
      windowSize: WIDE_TABLET_WINDOW,
    });
    await app.openSheet('Plan');
    failFileCalls(app, 'replaceFile');
    await app.typeText(' two');

    await selectMenuItem('Plan', 'Share File');

    expect(getWrittenText(app)).toBe('one two');
  });
});
