import {waitUntil} from '../../support/editor_page';
import {
  createLongText,
  getCursorY,
  setUpEditorSuite,
} from '../../support/editor_suite';

const CENTER_TOLERANCE = 6;

const openEditor = setUpEditorSuite();

// The text that is drawn at full opacity.
function getUndimmedText({page}) {
  return page.getByLabel('Sheet text').evaluate(content => {
    const isDimmed = element =>
      element !== content &&
      (getComputedStyle(element).opacity !== '1' ||
        isDimmed(element.parentElement));
    const walker = document.createTreeWalker(content, NodeFilter.SHOW_TEXT);
    let text = '';
    while (walker.nextNode()) {
      text += isDimmed(walker.currentNode.parentElement)
        ? ''
        : walker.currentNode.data;
    }
    return text.trim();
  });
}

function expectCursorAt(editor, expectedY) {
  return waitUntil(async () =>
    expect(Math.abs((await getCursorY(editor)) - expectedY)).toBeLessThan(
      CENTER_TOLERANCE,
    ),
  );
}

describe('Focus', () => {
  it.each([
    ['paragraph', 'One.\n\nTwo. \nThr‸ee.\n\nFour.', 'Two. Three.'],
    ['paragraph', '# One\nTw‸o.\n- Three', 'Two.'],
    ['sentence', 'One #tag. Mr. Tw‸o won. Three.\n\nFour.', 'Mr. Two won.'],
    ['sentence', 'One. Two. ‸', 'Two.'],
  ])(
    'on a %s in %j leaves %j undimmed',
    async (focusMode, markedText, expected) => {
      const editor = await openEditor(markedText, {focusMode});

      expect(await getUndimmedText(editor)).toBe(expected);
    },
  );

  it('follows the typing into a new sentence', async () => {
    const editor = await openEditor('One.‸', {focusMode: 'sentence'});

    await editor.page.keyboard.type(' Two');

    expect(await getUndimmedText(editor)).toBe('Two');
  });

  it('dims nothing once it is off', async () => {
    const editor = await openEditor('One. Two.‸', {focusMode: 'sentence'});

    await editor.setViewOptions({focusMode: 'off'});

    expect(await getUndimmedText(editor)).toBe('One. Two.');
  });
});

describe('Typewriter', () => {
  it.each([
    ['first', `‸${createLongText(40)}`],
    ['last', `${createLongText(40)}‸`],
  ])('centers the %s line', async (_, markedText) => {
    const editor = await openEditor(markedText);

    await editor.setViewOptions({typewriter: true});

    await expectCursorAt(editor, 350);
  });

  it('holds the typing line as lines are added', async () => {
    const editor = await openEditor('‸', {typewriter: true});

    await editor.page.keyboard.type('a\nb\nc\nd');

    await expectCursorAt(editor, 350);
  });

  it('centers the line above the keyboard', async () => {
    const editor = await openEditor('a\nb\nc‸', {typewriter: true});

    await editor.page.setViewportSize({width: 390, height: 400});

    await expectCursorAt(editor, 200);
  });

  it('does not scroll under a tap', async () => {
    const editor = await openEditor('‸a\n\nb\n\nc', {typewriter: true});
    const line = editor.page.getByText('c', {exact: true});
    const {y} = await line.boundingBox();

    await line.click();
    await editor.waitForRender();

    expect((await line.boundingBox()).y).toBe(y);
  });
});

it('Composition hides the fold chevrons', async () => {
  const editor = await openEditor('# Title\n\nText‸');
  const chevron = editor.page.getByLabel('Fold section');
  expect(await chevron.isVisible()).toBe(true);

  await editor.setViewOptions({composition: true});

  expect(await chevron.isVisible()).toBe(false);
});
