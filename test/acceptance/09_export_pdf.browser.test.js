import fs from 'node:fs';
import {createPng} from '../export/support/image_files';
import {readPdfPages} from '../export/support/pdf_reader';
import {setUpPreviewSuite} from '../support/preview_suite';

const openApp = setUpPreviewSuite();

const FILES = {
  'Road.md':
    '# The Road\n\nThe ferry left at six.\n\n![Coast](assets/coast.png)\n\n# The Light\n',
  'assets/coast.png': createPng(120, 60),
};

it('exports a Book PDF in which another reader finds the image', async () => {
  const app = await openApp({files: FILES});
  await app.openSheet('Road');
  await app.selectMoreItem('Export');
  await app.tapControl('radio', 'Book');

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton('Export PDF'),
  ]);

  // Unlike the default style, Book starts each chapter on a new page.
  expect(readPdfPages(fs.readFileSync(await download.path()))).toMatchObject([
    {
      text: expect.stringMatching(/The Road\s+The ferry left at six\./),
      images: [{width: 120, height: 60}],
    },
    {text: expect.stringContaining('The Light')},
  ]);
});
