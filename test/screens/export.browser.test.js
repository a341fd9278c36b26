import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import {launchChromium} from '../support/chromium';
import {openPreview} from '../support/preview';

const requestedPaths = [];
const server = http.createServer((request, response) => {
  requestedPaths.push(request.url);
  response.end();
});
let origin;
let browser;
let preview;

function createRemoteSheet() {
  return `# Remote

![Map](${origin}/image.png) [a link](${origin}/link) [run](javascript:fetch('${origin}/href'))

<script src="${origin}/script.js"></script>

<script>fetch('${origin}/inline')</script>

<img src="gone.png" onerror="fetch('${origin}/onerror')" srcset="${origin}/srcset.png">

<link rel="stylesheet" href="${origin}/sheet.css"><iframe src="${origin}/frame"></iframe>

<meta http-equiv="refresh" content="0;url=${origin}/refresh">

<div style="background:url(${origin}/style.png)">The end.</div>

![](remote.svg)
`;
}

async function editAndOpenExport(files) {
  preview = await openPreview({browser, files});
  const {page} = preview;
  await page.getByRole('button', {name: 'Plan', exact: true}).click();
  const sheetText = preview.editorFrame.getByRole('textbox');
  await sheetText.press('Control+End');
  await sheetText.pressSequentially(' Edited.');
  await page.getByRole('button', {name: 'More'}).click();
  await page.getByRole('menuitem', {name: 'Export'}).click();
  return {page, previewFrame: page.frameLocator('iframe[title="Preview"]')};
}

async function downloadExport(page, label) {
  await page.getByRole('tab', {name: label}).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', {name: `Export ${label}`}).click(),
  ]);
  return fs.readFileSync(await download.path(), 'utf8');
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
  browser = await launchChromium();
});

afterEach(() => preview.closePreview());

afterAll(async () => {
  await browser.close();
  server.close();
});

it('makes no request to open, edit, preview or export a sheet full of remote content', async () => {
  const {page, previewFrame} = await editAndOpenExport({
    'Plan.md': createRemoteSheet(),
    'remote.svg': `<svg xmlns="http://www.w3.org/2000/svg"><image href="${origin}/svg.png" width="9" height="9"/></svg>`,
  });
  await previewFrame.getByText('The end.').waitFor();
  await previewFrame.getByText('a link').click({force: true});

  for (const label of ['PDF', 'Word', 'Rich Text']) {
    await downloadExport(page, label);
  }
  const html = await downloadExport(page, 'HTML');
  const exportedPage = await browser.newPage();
  await exportedPage.setContent(html);
  // This request shows that the server would have recorded any other.
  await exportedPage.goto(`${origin}/control`);

  expect(requestedPaths.filter(path => path !== '/favicon.ico')).toEqual([
    '/control',
  ]);
}, 120000);

it('starts a preview page for each chapter in the Book style', async () => {
  const {page, previewFrame} = await editAndOpenExport({
    'Plan.md': '# One\n\na\n\n# Two\n\nb\n\n# Three\n\nc',
  });

  await page.getByRole('radio', {name: 'Book'}).click();
  await previewFrame.locator('.paper').nth(2).waitFor();

  expect(await previewFrame.locator('.paper').count()).toBe(3);
});
