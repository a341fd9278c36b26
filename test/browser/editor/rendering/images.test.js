import {waitUntil} from '../../../support/editor_page';
import {
  expectDocumentText,
  expectShownText,
  hasEditorFocus,
  setUpRenderingSuite,
  waitForMessage,
} from './support';

const {openAtCursor, openEditor} = setUpRenderingSuite();
const LOADED_IMAGE = {
  status: 'loaded',
  mimeType: 'image/svg+xml',
  base64: Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="200" height="100"/>',
  ).toString('base64'),
};
const IMAGE_OPTIONS = {requestHandlers: {loadImage: () => LOADED_IMAGE}};

function getImage(editor) {
  return editor.page.locator('.md-image > img').first();
}

async function openSelectedImage(text) {
  const editor = await openEditor(text, IMAGE_OPTIONS);
  await getImage(editor).tap();
  await waitForMessage(editor, 'imageSelectionChanged');
  return editor;
}

function expectRectangle(editor, expected) {
  return waitUntil(() =>
    expect(editor.getLastMessage('imageSelectionChanged').rectangle).toEqual(
      expected,
    ),
  );
}

it.each([
  ['![a](<my cat.png>)', 'my cat.png', false, 200],
  ['![a][r]\n\n[r]: cat.png', 'cat.png', false, 200],
  ['<img src="cat.png" width="80">', 'cat.png', false, 80],
  ['![[cat.png|120]]', 'cat.png', true, 120],
])('shows %j', async (text, source, isWikiEmbed, width) => {
  const editor = await openEditor(text, IMAGE_OPTIONS);

  expect(await getImage(editor).boundingBox()).toMatchObject({
    width,
    height: width / 2,
  });
  expect(editor.getMessages('loadImage')).toEqual([
    {documentId: 'sheet', source, isWikiEmbed},
  ]);
});

it.each([
  [{status: 'missing'}, 'Picture not founda.png'],
  [{status: 'remote'}, 'Online picture not loadeda.png'],
  [
    {status: 'tooLarge', size: 31000000},
    'Picture too large31 MB; the limit is 25 MB',
  ],
  [{status: 'unsupported'}, 'Picture format not supporteda.png'],
  [
    {status: 'loaded', mimeType: 'image/png', base64: 'AAAA'},
    'Picture format not supporteda.png',
  ],
])('shows a placeholder for %j', async (result, expected) => {
  const editor = await openEditor('![](a.png)', {
    requestHandlers: {loadImage: () => result},
  });

  await expectShownText(editor, expected);
});

it('shows the markup of a tapped placeholder', async () => {
  const editor = await openEditor('![](a.png)');

  await editor.page.getByText('Picture not found').tap();

  await expectShownText(editor, '![](a.png)');
});

it('requests an image once however often it is drawn', async () => {
  const editor = await openEditor('![](a.png)\n\n![](a.png)', IMAGE_OPTIONS);

  await editor.setViewOptions({view: 'raw'});
  await editor.setViewOptions({view: 'formatted'});
  await getImage(editor).waitFor();

  expect(editor.getMessages('loadImage')).toHaveLength(1);
});

it('requests only the images near the viewport', async () => {
  const images = Array.from({length: 200}, (_, index) => `![](${index}.png)`);
  const editor = await openEditor(images.join('\n\n'), IMAGE_OPTIONS);
  await getImage(editor).waitFor();

  expect(editor.getMessages('loadImage').length).toBeLessThan(100);
});

it('loads a missing image after invalidateImages', async () => {
  let result = {status: 'missing'};
  const editor = await openEditor('![a](a.png)', {
    requestHandlers: {loadImage: () => result},
  });
  await editor.page.getByText('Picture not found').waitFor();

  result = LOADED_IMAGE;
  await editor.sendMessage('invalidateImages');

  expect(await getImage(editor).getAttribute('alt')).toBe('a');
});

it('reports the rectangle of a tapped image, without focus', async () => {
  const editor = await openSelectedImage('![](a.png)');

  expect(editor.getLastMessage('imageSelectionChanged')).toEqual({
    rectangle: await getImage(editor).boundingBox(),
    maxWidth: 334,
  });
  expect(await hasEditorFocus(editor)).toBe(false);
});

it('reports the rectangle again after a scroll', async () => {
  const editor = await openSelectedImage(`![](a.png)${'\n\nText.'.repeat(60)}`);
  const rectangle = await getImage(editor).boundingBox();

  await editor.page
    .locator('.cm-scroller')
    .evaluate(scroller => scroller.scrollBy(0, 50));

  await expectRectangle(editor, {...rectangle, y: rectangle.y - 50});
});

it.each([
  ['clearImageSelection', editor => editor.sendMessage('clearImageSelection')],
  ['a tap on text', editor => editor.page.getByText('Text').tap()],
  ['a switch to Raw', editor => editor.setViewOptions({view: 'raw'})],
])('deselects the image on %s', async (name, performAction) => {
  const editor = await openSelectedImage('![](a.png)\n\nText');

  await performAction(editor);

  await expectRectangle(editor, null);
});

it('previews a width without editing', async () => {
  const editor = await openSelectedImage('![](a.png)');

  await editor.sendMessage('previewImageWidth', {width: 100});

  await expectRectangle(
    editor,
    expect.objectContaining({width: 100, height: 50}),
  );
  expect(await editor.getText()).toBe('![](a.png)');
});

it.each([
  ['![a](b.png)', '<img src="b.png" alt="a" width="120">'],
  ['![](b.png)\n*c*', '<img src="b.png" alt="" width="120">\n\n*c*'],
  ['> ![](b.png)\n> c', '> <img src="b.png" alt="" width="120">\n>\n> c'],
  ['- ![](b.png)\n- c', '- <img src="b.png" alt="" width="120">\n- c'],
  ['a ![](b.png)\nc', 'a <img src="b.png" alt="" width="120">\nc'],
  [
    "<img width=50 height=9 class='x' src=b.png />",
    '<img class=\'x\' src=b.png width="120" />',
  ],
  ['![[b.png|50]]', '![[b.png|120]]'],
])('commits a width to %j and keeps it selected', async (text, expected) => {
  const editor = await openSelectedImage(text);

  await editor.sendMessage('commitImageWidth', {width: 120.4});

  await expectDocumentText(editor, expected);
  await expectRectangle(editor, expect.objectContaining({width: 120}));
});

it.each([
  ['Backspace', 'a ![](b.png)‸ c', 'a x c'],
  ['ArrowLeft', '![](b.png)‸', 'x![](b.png)'],
  ['ArrowRight', '‸![](b.png)', '![](b.png)x'],
])('treats an image as one character on %s', async (key, text, expected) => {
  const editor = await openAtCursor(text, IMAGE_OPTIONS);

  await editor.page.keyboard.press(key);
  await editor.page.keyboard.type('x');

  await expectDocumentText(editor, expected);
});
