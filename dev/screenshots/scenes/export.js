async function waitForPreview(app) {
  await app.page
    .frameLocator('iframe[title="Preview"]')
    .getByRole('heading')
    .first()
    .waitFor();
}

async function openExport(app, sheetName) {
  await app.openSheet(sheetName);
  await app.selectMenuItem('More', 'Export');
}

function createPdfScene(name, faultName, expectedText) {
  return {
    name,
    faults: [faultName],
    async runSteps(app) {
      await openExport(app);
      await waitForPreview(app);
      await app.tapButton('Export PDF');
      await app.waitForText(expectedText);
    },
  };
}

module.exports = [
  {
    name: 'export_pdf',
    checksLayout: true,
    async runSteps(app) {
      await openExport(app);
      await app.tapControl('radio', 'Book');
      await waitForPreview(app);
    },
  },
  {
    name: 'export_html',
    async runSteps(app) {
      await openExport(app);
      await app.tapControl('tab', 'HTML');
      await waitForPreview(app);
    },
  },
  {
    name: 'export_group',
    async runSteps(app) {
      await app.waitForLibrary();
      await app.selectCollection('Novel');
      await app.selectMenuItem('Group actions', 'Export');
      await waitForPreview(app);
    },
  },
  {
    name: 'export_missing_image',
    createFiles: () => ({
      'Quay.md': '# The quay\n\n![Quay](assets/quay.jpg)\n',
    }),
    async runSteps(app) {
      await openExport(app, 'Quay');
      await waitForPreview(app);
    },
  },
  {
    name: 'export_empty',
    createFiles: () => ({'Chapter five.md': ''}),
    async runSteps(app) {
      await openExport(app, 'Chapter five');
      await app.waitForText('Nothing to export yet');
    },
  },
  createPdfScene('export_progress', 'stalledExport', /^Stop$/),
  createPdfScene('export_failure', 'exportFailure', /^Couldn't/),
];
