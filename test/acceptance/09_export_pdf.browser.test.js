import fs from 'node:fs';
import {createPng} from '../export/support/image_files';
import {readPdfPages} from '../export/support/pdf_reader';
import {openPreview} from '../support/preview';

it('exports a Book PDF in which another reader finds the image', async () => {
  const {page, closePreview} = await openPreview({
    files: {
      'Road.md':
        '# The Road\n\nThe ferry left at six.\n\n![Coast](assets/coast.png)\n',
      'assets/coast.png': createPng(120, 60),
    },
  });
  try {
    await page.getByRole('button', {name: 'Road', exact: true}).click();
    await page.getByRole('button', {name: 'More'}).click();
    await page.getByRole('menuitem', {name: 'Export'}).click();
    await page.getByRole('radio', {name: 'Book'}).click();

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', {name: 'Export PDF'}).click(),
    ]);

    expect(readPdfPages(fs.readFileSync(await download.path()))).toMatchObject([
      {
        text: expect.stringMatching(/The Road\s+The ferry left at six\./),
        images: [{width: 120, height: 60}],
      },
    ]);
  } finally {
    await closePreview();
  }
});
