import {TreeFragment} from '@lezer/common';
import {parseCode} from '@lezer/markdown';
import fastCheck from 'fast-check';
import {lezerParser} from '../../src/markdown/lezer_parser';
import {applyChanges} from '../../src/markdown/rewrites';
import {getNodeTexts, listNodes} from './lezer_support';

// Lezer reuses only fragments that are longer than 128 characters.
const FILLER = 'A paragraph that is long enough to be reused.\n\n'.repeat(4);

function reparseText(text, change, parser = lezerParser) {
  const {from, to, insert} = change;
  const fragments = TreeFragment.applyChanges(
    TreeFragment.addTree(parser.parse(text)),
    [{fromA: from, toA: to, fromB: from, toB: from + insert.length}],
  );
  return parser.parse(applyChanges(text, [change]), fragments);
}

it.each([
  ['a ==b *c*== d == e ==', 'Highlight', ['==b *c*==']],
  ['[[a#b|c]]', 'WikiLinkTarget', ['a#b']],
  ['[[a#b|c]]', 'WikiLinkLabel', ['c']],
  ['[[a\\|c]]', 'WikiLinkMark', ['[[', '\\|', ']]']],
  ['![[a.png|30]] ![[b]]', 'WikiImage', ['![[a.png|30]]']],
  ['a[^b_1] [^c d]', 'FootnoteReference', ['[^b_1]']],
  ['[^a]: b\n\n    c\n\nd', 'FootnoteDefinition', ['[^a]: b\n\n    c']],
  ['[^a]: b\n[^c]: d', 'FootnoteLabel', ['a', 'c']],
  ['a %%b\nc%% d', 'PercentComment', ['%%b\nc%%']],
  ['%%\na\n\nb\n%%\nc', 'PercentCommentBlock', ['%%\na\n\nb\n%%']],
  ['%%\na\n\nb %% c', 'PercentComment', ['%%\na\n\nb %%']],
  ['%%\na\n\nb', 'PercentCommentBlock', []],
  ['> %%\n>\n> a *b*', 'Emphasis', ['*b*']],
  ['> %%\n> a\n> %%', 'QuoteMark', ['>', '>', '>']],
  ['---\na: b\n\n---\nc', 'FrontMatter', ['---\na: b\n\n---']],
  ['---\n---', 'FrontMatterMark', ['---', '---']],
  ['---\na: b', 'FrontMatter', []],
  ['a\n|b|\n|-|\nc\n\nd | e', 'Table', ['|b|\n|-|\nc']],
  ['<img src="a">\n*b*', 'HTMLBlock', ['<img src="a">']],
])('finds in %j the %s nodes', (text, nodeName, expectedTexts) => {
  expect(getNodeTexts(text, nodeName)).toEqual(expectedTexts);
});

describe('incremental parsing', () => {
  const unclosedText = `---\n${FILLER}`;
  const closedText = `${unclosedText}---\n\n${FILLER}`;
  const end = unclosedText.length;

  it.each([
    ['alone', lezerParser],
    ['inside another wrapper', lezerParser.configure(parseCode({}))],
  ])('starts front matter when its fence is typed, %s', (title, parser) => {
    const change = {from: end, to: end, insert: '---'};

    const tree = reparseText(unclosedText, change, parser);

    expect(tree.topNode.firstChild.name).toBe('FrontMatter');
  });

  it('starts front matter when the text before it is deleted', () => {
    const tree = reparseText(`a\n\n${closedText}`, {
      from: 0,
      to: 3,
      insert: '',
    });

    expect(tree.topNode.firstChild.name).toBe('FrontMatter');
  });

  it('ends front matter when its closing fence is deleted', () => {
    const tree = reparseText(closedText, {from: end, to: end + 1, insert: ''});

    expect(tree.topNode.firstChild.name).toBe('HorizontalRule');
  });

  it('starts a comment when its closing mark is typed', () => {
    const text = `%%\n${FILLER}`;
    const change = {from: text.length, to: text.length, insert: '%%'};

    const tree = reparseText(text, change);

    expect(tree.topNode.firstChild.name).toBe('PercentCommentBlock');
  });

  it('reuses no block that an unclosed comment held in a quote', () => {
    const change = {from: 0, to: 4, insert: 'a'};

    const tree = reparseText('> %%\n> > b', change);

    expect(listNodes(tree)).toEqual(listNodes(lezerParser.parse('a\n> > b')));
  });

  it('equals a full parse after any edit', () => {
    const fragment = fastCheck.constantFrom(
      ...[
        '---\n',
        '%%\n',
        '%% a',
        'b %% c\n',
        '\n',
        '> ',
        '# h\n',
        '[^a]: b\n',
      ],
      FILLER,
    );
    const fragments = fastCheck.array(fragment, {minLength: 4, maxLength: 12});

    fastCheck.assert(
      fastCheck.property(
        fragments,
        fastCheck.nat(12),
        fastCheck.nat(3),
        fastCheck.option(fragment, {nil: ''}),
        (parts, index, removedCount, insert) => {
          const text = parts.join('');
          const from = parts.slice(0, index).join('').length;
          const to = parts.slice(0, index + removedCount).join('').length;
          const change = {from, to, insert};

          expect(listNodes(reparseText(text, change))).toEqual(
            listNodes(lezerParser.parse(applyChanges(text, [change]))),
          );
        },
      ),
      {seed: 1, numRuns: 500},
    );
  });
});
