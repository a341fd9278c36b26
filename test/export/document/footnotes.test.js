import {
  exportHtmlBody,
  exportRtf,
  exportWord,
  findXmlElements,
  getWordText,
} from '../support/exports';

async function readHtmlNotes(sheets) {
  const [body, notes] = (await exportHtmlBody(sheets)).split(
    '<ol class="notes"',
  );
  return {
    citations: [...body.matchAll(/href="#note_\d+"[^>]*>(\d+)/g)].map(match =>
      Number(match[1]),
    ),
    notes: [...notes.matchAll(/<li[^>]*><p>(\w+)/g)].map(match => match[1]),
  };
}

async function readWordNotes(sheets) {
  const {body, parsePart} = await exportWord(sheets);
  const citations = findXmlElements(body, 'w:r').flatMap(run => [
    ...findXmlElements(run, 'w:footnoteReference').map(element =>
      Number(element.getAttribute('w:id')),
    ),
    ...(getWordText(run).match(/^\d+$/) ?? []).map(Number),
  ]);
  const notes = findXmlElements(
    parsePart('word/footnotes.xml'),
    'w:footnote',
  ).slice(2);
  return {
    citations,
    notes: notes.map(note => /[a-z]+/i.exec(getWordText(note))[0]),
  };
}

// A reader numbers each \footnote in turn; a repeated citation is a literal number.
async function readRtfNotes(sheets) {
  const citations = [];
  const notes = [];
  const pattern =
    /\\footnote.*?\\chftn\} (\w+)(?:\{\\super \d+\})?|\{\\super (\d+)\}/g;
  for (const [, noteText, number] of (await exportRtf(sheets)).matchAll(
    pattern,
  )) {
    citations.push(noteText ? notes.push(noteText) : Number(number));
  }
  return {citations, notes};
}

describe.each([
  ['HTML and PDF', readHtmlNotes],
  ['Word', readWordNotes],
  ['RTF', readRtfNotes],
])('%s', (formatName, readNotes) => {
  it('numbers a note cited twice, one cited in a list and labels with _', async () => {
    const text =
      'a[^z_z_] b[^z_z_]\n\n- c[^_a]\n\nd[^m]\n\n[^m]: Third\n[^_a]: Second\n[^z_z_]: First';

    expect(await readNotes(text)).toEqual({
      citations: [1, 1, 2, 3],
      notes: ['First', 'Second', 'Third'],
    });
  });

  it('numbers through the sheets of a group that reuse a label', async () => {
    const sheets = {
      'A.md': 'a[^1]\n\n[^1]: First',
      'B.md': 'b[^1]\n\n[^1]: Second',
    };

    expect(await readNotes(sheets)).toEqual({
      citations: [1, 2],
      notes: ['First', 'Second'],
    });
  });

  it('keeps a note that only another note cites', async () => {
    const text =
      'a[^x] b[^z]\n\n[^x]: First[^y]\n[^y]: Second[^x]\n[^z]: Third';

    expect(await readNotes(text)).toEqual({
      citations: [1, 2, 3],
      notes: ['First', 'Second', 'Third'],
    });
  });
});

it('separates adjacent citations with a comma', async () => {
  expect(await exportHtmlBody('a[^1][^2]\n\n[^1]: x\n[^2]: y')).toContain(
    '</sup><sup>,</sup><sup',
  );
});
