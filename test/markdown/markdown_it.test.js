import {createMarkdownIt} from '../../src/markdown/markdown_it';

const markdownIt = createMarkdownIt();

it.each([
  ['==a== ~~b~~', '<p><mark>a</mark> <s>b</s></p>\n'],
  ['---\na: b\n---\nc', '<p>c</p>\n'],
  ['a%%b%%<!-- c -->d', '<p>ad</p>\n'],
  ['%%\na\n\nb %% c', '<p>c</p>\n'],
  ['<!-- a\n\nb -->', ''],
  ['[[a|b < c]] [[d#e]]', '<p>b &lt; c d › e</p>\n'],
  ['![a #b](c.png)', '<p><img src="c.png" alt="a #b"></p>\n'],
  ['![`a` \\[ &amp;](c.png)', '<p><img src="c.png" alt="a [ &amp;"></p>\n'],
  ['<img src="a">\n*b*', '<img src="a">\n<p><em>b</em></p>\n'],
  [
    'www.example.org. notes.md',
    '<p><a href="http://www.example.org">www.example.org</a>. notes.md</p>\n',
  ],
  ['a^[b]', '<p>a^[b]</p>\n'],
])('renders %j', (text, expectedHtml) => {
  expect(markdownIt.render(text)).toBe(expectedHtml);
});

it.each([
  ['[[a#b|c]]', 'wiki_link', {name: 'a', heading: 'b', label: 'c'}],
  ['![[a b.PNG|300x200]]', 'wiki_image', {source: 'a b.PNG', width: 300}],
  ['#a/b', 'tag', {name: 'a/b'}],
  ['- [ ] a', 'task_box', {isChecked: false}],
  ['1. [x] a\n\n[x]: url', 'task_box', {isChecked: true}],
])('starts %j with a %s token', (text, type, meta) => {
  const tokens = markdownIt.parse(text, {});

  const inlineToken = tokens.find(token => token.type === 'inline');

  expect(inlineToken.children[0]).toMatchObject({type, meta});
});

it('keeps the cell after a wiki link with an unescaped pipe', () => {
  const html = markdownIt.render('|a|b|\n|-|-|\n| [[Plan|the plan]] | 7 |');

  expect(html).toContain('<td>the plan</td>\n<td>7</td>');
});

it.each(['> ', '- ', '> 1. '])('keeps text under 300 levels of %j', marker => {
  expect(markdownIt.render(`${marker.repeat(300)}deep`)).toContain('deep');
});
