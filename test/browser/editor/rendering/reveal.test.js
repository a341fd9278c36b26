import {expectMarkedText} from '../../../support/editor_suite';
import {
  expectDocumentText,
  expectShownText,
  setUpRenderingSuite,
} from './support';

const {openAtCursor} = setUpRenderingSuite();

it.each([
  ['**a‸** *b*', '**a** b'],
  ['**a**‸ *b*', '**a** b'],
  ['**a** x‸ *b*', 'a x b'],
  ['# Ti‸tle\n# Other', '# Title\nOther'],
  ['[a‸](url) [[B]]', '[a](url) B'],
  ['```js\na‸\n```', '```js\na\n```'],
  ['- a‸', 'a'],
  ['-‸', '-'],
])('with the cursor at %j shows %j', async (text, expected) => {
  await expectShownText(await openAtCursor(text), expected);
});

it('hides markers when the editor loses focus', async () => {
  const editor = await openAtCursor('**a‸**');

  await editor.sendMessage('blurEditor');

  await expectShownText(editor, 'a');
});

it('moves the revealed markers with the cursor', async () => {
  const editor = await openAtCursor('**a‸**\n\n*b*');

  await editor.selectRange(8);

  await expectShownText(editor, 'a\n\n*b*');
});

it('keeps a selection that the browser has not reported when it redraws', async () => {
  const editor = await openAtCursor('‸one [[two]]');

  await editor.page.evaluate(() => {
    getSelection().modify('extend', 'forward', 'word');
    const data = JSON.stringify({type: 'invalidateLinks'});
    window.dispatchEvent(new MessageEvent('message', {data}));
  });

  await expectMarkedText(editor, '«one» [[two]]');
});

it('reveals nothing until a mouse drag ends', async () => {
  const editor = await openAtCursor('‸one **two** three');
  const {mouse} = editor.page;
  const {x, y, width} = await editor.page.locator('.cm-line').boundingBox();

  await mouse.move(x + 5, y + 10);
  await mouse.down();
  await mouse.move(x + width - 5, y + 10, {steps: 4});
  await editor.waitForRender();
  await expectShownText(editor, 'one two three');
  await mouse.up();

  await expectShownText(editor, 'one **two** three');
});

it('reveals nothing while a selection handle moves', async () => {
  const editor = await openAtCursor('‸one **two** three');
  await editor.selectRange(0, 2);

  await editor.page
    .locator('.cm-line')
    .evaluate(line => getSelection().extend(line.lastChild, 3));
  await editor.waitForRender();

  await expectShownText(editor, 'one two three');
});

it('formats composed text only once it is committed', async () => {
  const editor = await openAtCursor('‸');
  const session = await editor.page.context().newCDPSession(editor.page);

  for (const text of ['#m', '#ma', '#mao']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await expectDocumentText(editor, '#mao');
  expect(await editor.page.locator('.md-tag').count()).toBe(0);
  await session.send('Input.insertText', {text: '#猫'});

  expect(await editor.page.locator('.md-tag').textContent()).toBe('#猫');
});

it('restyles the text below a fence as it is typed', async () => {
  const editor = await openAtCursor('~~‸\n\n*a*\n\n# b');

  await editor.page.keyboard.type('~');

  await expectShownText(editor, '~~~\n\n*a*\n\n# b');
});

it('keeps an indented block styled while the text above it is edited', async () => {
  const editor = await openAtCursor('a‸\n\n    code');

  await editor.page.keyboard.type('b');

  expect(await editor.page.locator('.md-code').allTextContents()).toEqual([
    'code',
  ]);
});

it('makes a link when its definition is typed elsewhere', async () => {
  const editor = await openAtCursor('[a]\n\nb\n\n[a]: ‸');

  await editor.page.keyboard.type('u');

  await expectShownText(editor, 'a\n\nb\n\n[a]: u');
});

it.each([
  ['Home', '- a\n- b‸', '- a\n- xb'],
  ['ArrowLeft', '- a\n- ‸b', '- ax\n- b'],
  ['ArrowRight', '- a‸\n- b', '- a\n- xb'],
])(
  'keeps the cursor out of a list marker on %s',
  async (key, text, expected) => {
    const editor = await openAtCursor(text);

    await editor.page.keyboard.press(key);
    await editor.page.keyboard.type('x');

    await expectDocumentText(editor, expected);
  },
);
