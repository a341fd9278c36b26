const {LONG_NAME, createLongNameFiles, createProblemFiles} = require('./files');

const PLACEHOLDER_SHEET = `# Pictures

![The quay](assets/quay.jpg)

![A chart](https://example.com/chart.png)

![Outside the library](../chart.png)

\`\`\`js
const tide = getTide('6:40'); // metres
\`\`\`

---

1. Ebb
2. Slack
   - Six days of storm
`;

// Opens the main sheet, then runs `runSteps`.
function createEditorScene(name, runSteps, options) {
  return {
    name,
    async runSteps(app) {
      await app.openSheet();
      await runSteps(app);
    },
    ...options,
  };
}

async function openSeveralSheets(app) {
  for (const name of ['A slow morning', 'Field notes, north shore']) {
    await app.showLibrary();
    await app.openSheet(name);
  }
}

async function scrollToText(app, text) {
  const target = app.editorFrame.getByText(text, {exact: true}).first();
  // The editor renders only the lines near its viewport, a frame after a scroll.
  while ((await target.count()) === 0) {
    await app.editorFrame
      .locator('.cm-scroller')
      .first()
      .evaluate(scroller => {
        scroller.scrollBy(0, 200);
        return new Promise(requestAnimationFrame);
      });
  }
  await target.evaluate(element => element.scrollIntoView({block: 'center'}));
  return target;
}

module.exports = [
  createEditorScene('editor_formatted', app => app.waitForText('Saved'), {
    checksLayout: true,
  }),
  createEditorScene('editor_raw', app => app.tapControl('tab', 'Raw')),
  createEditorScene('editor_dual', app => app.tapControl('tab', 'Dual'), {
    formFactor: 'tablet',
    checksLayout: true,
  }),
  createEditorScene(
    'editor_toolbar',
    async app => {
      await app.focusText();
      await app.getControl('button', 'Bold').waitFor();
    },
    {checksLayout: true},
  ),
  createEditorScene('editor_completion', async app => {
    await app.focusText();
    await app.page.keyboard.type('[[L');
    await app.editorFrame.getByRole('listbox').waitFor();
  }),
  createEditorScene('editor_menu', app => app.tapButton('More'), {
    hasSystemOverlay: true,
  }),
  createEditorScene(
    'editor_find',
    async app => {
      await app.selectMenuItem('More', 'Find and Replace');
      await app.fillField('Find', 'had');
      await app.tapButton('Show replace');
      await app.waitForText(/\d of \d|\d matches/);
    },
    {checksLayout: true},
  ),
  createEditorScene('editor_folds', async app => {
    await scrollToText(app, 'The crossing');
    await app.editorFrame
      .locator('.cm-line', {hasText: 'The crossing'})
      .getByRole('button')
      .tap();
  }),
  createEditorScene('editor_tasks', app => scrollToText(app, 'To check')),
  createEditorScene('editor_table', app => scrollToText(app, 'The road')),
  createEditorScene('editor_focus', async app => {
    await app.focusText();
    await app.selectMenuItem('More', 'Focus on Sentence');
  }),
  createEditorScene('editor_composition', async app => {
    await app.focusText();
    await app.selectMenuItem('More', 'Focus on Paragraph');
    await app.selectMenuItem('More', 'Composition');
  }),
  createEditorScene('editor_image_selected', async app => {
    await app.editorFrame.getByRole('img', {name: 'Dawn over the sound'}).tap();
    await app.waitForText(/^Width/);
  }),
  createEditorScene('editor_tabs', async app => {
    await openSeveralSheets(app);
    if (!app.device.isTablet) {
      await app.selectMenuItem('More', 'Open Sheets');
      await app.getControl('button', 'Close A slow morning').waitFor();
    }
  }),
  createEditorScene(
    'table_grid',
    async app => {
      await (await scrollToText(app, 'Evening')).tap();
      await app.getControl('button', 'Add row').waitFor();
    },
    {checksLayout: true},
  ),
  {
    name: 'editor_placeholders',
    createFiles: () => ({'Pictures.md': PLACEHOLDER_SHEET}),
    runSteps: app => app.openSheet('Pictures'),
  },
  {
    name: 'editor_empty',
    createFiles: () => ({'Chapter five.md': ''}),
    runSteps: app => app.openSheet('Chapter five'),
  },
  {
    name: 'editor_long_name',
    createFiles: createLongNameFiles,
    runSteps: app => app.openSheet(LONG_NAME),
  },
  {
    name: 'editor_right_to_left',
    createFiles: createLongNameFiles,
    runSteps: app => app.openSheet('طريق المنارة'),
  },
  {
    name: 'editor_read_only',
    createFiles: createProblemFiles,
    runSteps: app => app.openSheet('Old letter'),
  },
  {
    name: 'editor_too_large',
    createFiles: createProblemFiles,
    async runSteps(app) {
      await app.tapButton('Every draft');
      await app.waitForText('This sheet is too large');
    },
  },
  {
    name: 'editor_downloading',
    faults: ['cloudPlaceholders'],
    createFiles: createProblemFiles,
    async runSteps(app) {
      await app.tapButton('Notes in the cloud');
      await app.waitForText('Downloading…');
    },
  },
  {
    name: 'editor_read_failure',
    faults: ['readFailure'],
    async runSteps(app) {
      await app.tapButton('Ideas');
      await app.waitForText("Couldn't read this sheet");
    },
  },
];
