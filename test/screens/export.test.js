import {fireEvent, screen} from '@testing-library/react-native';
import {allowWarnings} from '../support/console_output';
import {
  openMenu,
  performAction,
  pressButton,
  pressControl,
  selectMenuItem,
  WIDE_TABLET_WINDOW,
} from '../support/interactions';
import {renderApp} from '../support/render_app';

const LONG_TEXT = 'A paragraph of a long novel.\n\n'.repeat(800);

async function openExport(text, options) {
  const app = await renderApp({files: {'Plan.md': text}, ...options});
  await app.openSheet('Plan');
  await selectMenuItem('More', 'Export');
  return app;
}

function getPreviewHtml() {
  return screen.getByLabelText('Preview').props.source.html;
}

function getPdfRequest({exportFiles}) {
  return exportFiles.createPdf.mock.lastCall[0];
}

// Returns a function that lets the PDF engine finish.
function suspendPdfEngine({exportFiles}) {
  let resolvePdf;
  exportFiles.createPdf.mockImplementationOnce(
    () => new Promise(resolve => (resolvePdf = resolve)),
  );
  return () => performAction(() => resolvePdf('/cache/Plan.pdf'));
}

describe('exporting', () => {
  it.each([
    ['PDF', '/cache/Plan.pdf', 'application/pdf'],
    ['HTML', '/cache/Plan.html', 'text/html'],
    [
      'Word',
      '/cache/Plan.docx',
      'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    ],
    ['Rich Text', '/cache/Plan.rtf', 'application/rtf'],
  ])('shares a %s file', async (label, filePath, mimeType) => {
    const app = await openExport('Text');

    await pressControl('tab', label);
    await pressButton(`Export ${label}`);

    expect(app.exportFiles.shareFile.mock.calls).toEqual([
      [{filePath, mimeType}],
    ]);
  });

  it('prints a PDF whichever format is selected', async () => {
    const app = await openExport('Text', {windowSize: WIDE_TABLET_WINDOW});

    await pressControl('tab', 'Word');
    await pressButton('Print');

    expect(app.exportFiles.printPdf.mock.calls).toEqual([['/cache/Plan.pdf']]);
  });

  it('uses the selected style and paper size', async () => {
    const app = await openExport('Text');

    await pressControl('radio', 'Book');
    await pressControl('tab', 'Letter');
    await pressButton('Export PDF');

    expect(getPdfRequest(app).page).toMatchObject({
      width: 612,
      margins: {left: 92},
    });
  });

  it('remembers the choices after a relaunch', async () => {
    const app = await openExport('Text');
    await pressControl('radio', 'Report');
    await pressControl('tab', 'Word');

    await app.relaunchApp();
    await selectMenuItem('Plan', 'Export');

    expect(screen.getByRole('radio', {name: 'Report'})).toBeChecked();
    expect(screen.getByRole('button', {name: 'Export Word'})).toBeOnTheScreen();
  });

  it('includes edits that are not saved yet', async () => {
    const app = await renderApp({files: {'Plan.md': 'one'}});
    await app.openSheet('Plan');
    await app.typeText(' two');

    await app.runShortcut('showExport');
    await pressButton('Export PDF');

    expect(app.libraryFiles.getFileText('Plan.md')).toBe('one');
    expect(getPdfRequest(app).html).toContain('<p>one two</p>');
  });

  it('joins the sheets of a group in natural order', async () => {
    const app = await renderApp({
      files: {'Novel/10.md': 'ten', 'Novel/2.md': 'two', 'Other.md': 'other'},
      windowSize: WIDE_TABLET_WINDOW,
    });

    await selectMenuItem(/^Novel/, 'Export');
    await pressButton('Export PDF');

    expect(screen.getByText('2 sheets, in name order')).toBeOnTheScreen();
    expect(getPdfRequest(app).html).toContain(
      '<main><p>two</p>\n<p>ten</p>\n</main>',
    );
  });
});

describe('the preview', () => {
  it('follows the selected style', async () => {
    await openExport('Text');

    await pressControl('radio', 'Manuscript');

    expect(getPreviewHtml()).toMatch(
      /body\{font:400 12pt\/2\.300 'Courier Prime'/,
    );
  });

  it('says that it truncates a long sheet', async () => {
    await openExport(LONG_TEXT);

    expect(getPreviewHtml()).toContain('The preview stops here.');
  });

  it('restarts after the system kills its web view', async () => {
    await openExport('Text');
    const killedWebView = screen.getByLabelText('Preview');

    await performAction(() =>
      fireEvent(killedWebView, 'contentProcessDidTerminate'),
    );

    // A failing toBe would print both element trees.
    expect(screen.getByLabelText('Preview') === killedWebView).toBe(false);
  });

  it('offers no export of an empty sheet', async () => {
    await openExport('');

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Export PDF'})).toBeDisabled();
  });

  describe('of a missing sheet', () => {
    async function openExportOfMissingSheet() {
      allowWarnings();
      const app = await renderApp({files: {'Plan.md': 'Text'}});
      await openMenu('Plan');
      app.libraryFiles.removeItem('Plan.md');
      await pressControl('menuitem', 'Export');
      return app;
    }

    it('gives the reason', async () => {
      await openExportOfMissingSheet();

      expect(
        screen.getByText('“Plan” is no longer in your folder.'),
      ).toBeOnTheScreen();
    });

    it('loads on Try Again once the file exists', async () => {
      const app = await openExportOfMissingSheet();
      app.libraryFiles.setFile('Plan.md', 'Back');

      await pressButton('Try Again');

      expect(getPreviewHtml()).toContain('<p>Back</p>');
    });
  });
});

describe('skipped images', () => {
  it('are named before the export', async () => {
    await openExport('Text ![](gone.png)');

    expect(
      screen.getByText('gone.png: not found in your folder'),
    ).toBeOnTheScreen();
  });

  it('need no confirmation once they have been named', async () => {
    const app = await openExport('Text ![](gone.png)');

    await pressButton('Export PDF');

    expect(app.exportFiles.shareFile).toHaveBeenCalledTimes(1);
  });

  it('are all named after Show All', async () => {
    await openExport('Text ![](a.png) ![](b.png) ![](c.png)');

    await pressButton('Show All');

    expect(screen.getByText(/c\.png: not found/)).toBeOnTheScreen();
  });

  it.each([
    ['Export Anyway', 1],
    ['Cancel', 0],
  ])(
    'past the preview ask first, and %s shares %i files',
    async (answer, shareCount) => {
      const app = await openExport(`${LONG_TEXT}![](late.png)`);
      await pressButton('Export PDF');
      expect(app.dialogs.getOpenDialog().message).toBe(
        'late.png: not found in your folder',
      );

      await app.answerDialog(answer);

      expect(app.exportFiles.shareFile).toHaveBeenCalledTimes(shareCount);
    },
  );
});

describe('a slow export', () => {
  it('shows its progress', async () => {
    suspendPdfEngine(await openExport('Text'));

    await pressButton('Export PDF');

    expect(
      screen.getByRole('progressbar', {name: 'Exporting PDF…'}),
    ).toBeOnTheScreen();
  });

  it.each(['Stop', 'Cancel'])('shares nothing after %s', async buttonName => {
    const app = await openExport('Text');
    const finishPdf = suspendPdfEngine(app);
    await pressButton('Export PDF');

    await pressButton(buttonName);
    await finishPdf();

    expect(app.exportFiles.shareFile).not.toHaveBeenCalled();
  });
});

describe('a failed export', () => {
  async function failWordExport() {
    allowWarnings();
    const app = await openExport('Text');
    app.exportFiles.writeFile.mockRejectedValueOnce(
      new Error('No space left on device'),
    );
    await pressControl('tab', 'Word');
    await pressButton('Export Word');
    return app;
  }

  it('names the format and the reason', async () => {
    await failWordExport();

    expect(
      screen.getByRole('alert', {name: "Couldn't export Word"}),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(
        'This device is out of storage. Free some space, then try again.',
      ),
    ).toBeOnTheScreen();
  });

  it.each([
    [
      'createPdf',
      'timed out: timeoutMs=310000',
      'It took too long. Try again with fewer sheets or pictures.',
    ],
    [
      'createPdf',
      'code=7',
      "This device couldn't create the file. Try again, or choose another format.",
    ],
    [
      'shareFile',
      'code=7',
      "The file was made, but sharing didn't start. Try again.",
    ],
  ])(
    'explains that %s failed with %j',
    async (method, errorMessage, expectedMessage) => {
      allowWarnings();
      const app = await openExport('Text');
      app.exportFiles[method].mockRejectedValueOnce(new Error(errorMessage));

      await pressButton('Export PDF');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('only ever reads the library', async () => {
    const {libraryFiles} = await failWordExport();

    expect(
      libraryFiles.calls.filter(
        ({method}) => !/^(open|list|read)/.test(method),
      ),
    ).toEqual([]);
  });

  it('can be repeated', async () => {
    const app = await failWordExport();

    await pressButton('Export Word');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(app.exportFiles.shareFile).toHaveBeenCalledTimes(1);
  });
});
