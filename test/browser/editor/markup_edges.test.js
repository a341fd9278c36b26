import {expectMarkedText, setUpEditorSuite} from '../../support/editor_suite';

const openEditor = setUpEditorSuite();

it.each([
  ['- *a‸*', '- *a*\n- ‸'],
  ['==**a‸**==', '==**a**==\n‸'],
  ['**a ‸**', '**a** \n‸'],
  ['[a](https://example.org‸)', '[a](https://example.org)\n‸'],
  ['a **‸b**', 'a \n‸**b**'],
  ['**a‸b**', '**a\n‸b**'],
  ['```\n*a ‸*\n```', '```\n*a \n‸*\n```'],
])('Return in %j gives %j', async (markedText, expected) => {
  const editor = await openEditor(markedText);

  await editor.page.keyboard.press('Enter');

  await expectMarkedText(editor, expected);
});

it.each(['[[Plan]]', '[a](https://example.org)', '**a *b***'])(
  'a tap below %j puts the cursor after its hidden markup',
  async line => {
    const editor = await openEditor(`‸one\n\n${line}`);

    await editor.page.mouse.click(300, 600);

    await expectMarkedText(editor, `one\n\n${line}‸`);
  },
);

it('puts the cursor before hidden markup on a tap before the line', async () => {
  const editor = await openEditor('[[Plan]] a\n\nb‸');
  const {y, height} = await editor.page.getByText('Plan').boundingBox();

  await editor.page.mouse.click(4, y + height / 2);

  await expectMarkedText(editor, '‸[[Plan]] a\n\nb');
});

it('lets an arrow key enter markup that shows', async () => {
  const editor = await openEditor('a **b*‸*');
  await editor.page.getByText('**').first().waitFor();

  await editor.page.keyboard.press('ArrowLeft');

  await expectMarkedText(editor, 'a **b‸**');
});

it.each([
  ['```\na\n```‸', 'b', '```\na\n```\nb‸'],
  ['> ```\n> a\n> ```‸', 'b', '> ```\n> a\n> ```\n> b‸'],
  ['---\nk: v\n---‸', 'b', '---\nk: v\n---\nb‸'],
  ['```\na\n```‸', '`', '```\na\n````‸'],
  ['```‸', 'js', '```js‸'],
])('in %j, typing %j gives %j', async (markedText, text, expected) => {
  const editor = await openEditor(markedText);

  await editor.page.keyboard.type(text);

  await expectMarkedText(editor, expected);
});
