import {
  exportHtmlBody,
  exportRtf,
  exportWord,
  getWordText,
} from '../support/exports';

const DEPTH = 5000;
const NESTED_SHEET = `${'<div>Q'.repeat(DEPTH)}${'</div>'.repeat(
  DEPTH,
)}\n\nEnd`;

describe('5,000 nested <div> elements', () => {
  it('are a paragraph each in Word', async () => {
    const {paragraphs} = await exportWord(NESTED_SHEET);

    expect(paragraphs.map(getWordText)).toEqual([
      ...Array(DEPTH).fill('Q'),
      'End',
    ]);
  });

  it('are a paragraph each in RTF', async () => {
    expect((await exportRtf(NESTED_SHEET)).match(/ Q\\par/g)).toHaveLength(
      DEPTH,
    );
  });

  it('are all closed before the text that follows them', async () => {
    expect(await exportHtmlBody(NESTED_SHEET)).toMatch(/<\/div><p>End<\/p>$/);
  });
});
