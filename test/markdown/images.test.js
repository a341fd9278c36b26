import {
  findImageTags,
  formatImageLink,
  formatImageTag,
  resolveImageSource,
} from '../../src/markdown/images';

it.each([
  [
    '<img src="a.png" alt="b &amp; c" width="300">',
    [{source: 'a.png', alt: 'b & c', width: 300}],
  ],
  [
    " <IMG width=20px\nSRC='a b.png' />\n",
    [{source: 'a b.png', alt: '', width: 20}],
  ],
  ['<img src=a.png width="50%">', [{source: 'a.png', alt: '', width: null}]],
  ['<img src="a.png"> text', [{source: 'a.png', from: 0, to: 17}]],
  ['<img alt="a">', []],
  ['<!-- <img src="a.png"> -->', []],
])('finds the image tags of %j', (html, expectedTags) => {
  expect(findImageTags(html)).toMatchObject(expectedTags);
});

it('escapes the attributes of an image tag', () => {
  expect(formatImageTag({source: 'a.png', alt: '"b"|<', width: 99.6})).toBe(
    '<img src="a.png" alt="&quot;b&quot;&#124;&#60;" width="100">',
  );
});

it('percent-encodes the path of an image link', () => {
  expect(
    formatImageLink({alt: '[a]', relativePath: 'assets/my cat (1).png'}),
  ).toBe('![\\[a\\]](assets/my%20cat%20%281%29.png)');
});

it.each([
  [
    'assets/my%20cat%20%281%29.png',
    {kind: 'local', path: 'a/assets/my cat (1).png'},
  ],
  ['<assets/my cat (1).png>', {kind: 'local', path: 'a/assets/my cat (1).png'}],
  ['../b.png?raw=true', {kind: 'local', path: 'b.png'}],
  ['/c/100%.png', {kind: 'local', path: 'c/100%.png'}],
  ['assets\\b.png', {kind: 'local', path: 'a/assets/b.png'}],
  [
    'data:image/PNG;base64,AAA%3D',
    {kind: 'data', mimeType: 'image/png', base64: 'AAA='},
  ],
  ['https://example.org/a.png', {kind: 'remote'}],
  ['//example.org/a.png', {kind: 'remote'}],
  ['../../outside.png', {kind: 'outside'}],
  ['%2e%2e%2f..%5coutside.png', {kind: 'outside'}],
  ['file:///outside.png', {kind: 'outside'}],
])('resolves the source %j', (source, expected) => {
  expect(resolveImageSource(source, 'a/N.md')).toEqual(expected);
});
