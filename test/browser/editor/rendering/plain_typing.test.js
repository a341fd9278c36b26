import fc from 'fast-check';
import {DOCUMENT_ID} from '../../../support/editor_host';
import {setUpEditorSuite} from '../../../support/editor_suite';

const openEditor = setUpEditorSuite();

const TEXT = [
  '# A plain heading here',
  'Some plain words, **bold words here** and [a link text](b c) or [[Wiki na me]] too.',
  'See [the ref] and [th ref] then <b cl ass> with #tag and ==marked words== at www.a.org now.',
  '- an item of words\n> a quote of words',
  '[the ref]: https://example.invalid',
].join('\n\n');

// Runs in the page: each text node with the classes and link of its ancestors.
function describeRendering() {
  return [
    ...document.querySelectorAll('.cm-line, .cm-line [class^="md-"]'),
  ].map(({className, dataset, textContent}) => [
    className,
    dataset.link,
    textContent,
  ]);
}

it('renders the same after each typed key as a full refresh does', async () => {
  const editor = await openEditor(`‸${TEXT}`);
  const keystrokes = fc.sample(
    fc.record({
      offset: fc.nat(TEXT.length),
      key: fc.constantFrom('e', 'w', ' '),
    }),
    {seed: 1, numRuns: 60},
  );

  for (const {offset, key} of keystrokes) {
    const range = {
      documentId: DOCUMENT_ID,
      from: offset,
      to: offset,
      alignment: 'center',
    };
    await editor.sendRequest('revealRange', range);
    await editor.page.keyboard.press(key);
    const typedRendering = await editor.page.evaluate(describeRendering);
    await editor.sendRequest('invalidateLinks');

    expect(typedRendering).toEqual(
      await editor.page.evaluate(describeRendering),
    );
  }
});
