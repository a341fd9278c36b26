import {
  createLinkResolver,
  getLinkTargetKey,
  isExternalUrlAllowed,
} from '../../src/markdown/link_resolution';
import {parseWikiLink} from '../../src/markdown/wiki_links';

const resolver = createLinkResolver([
  'Map.md',
  'a/Map.md',
  'b/Map.md',
  'b/Roadmap.md',
  'b/X.md',
  'b/a/Map.md',
  'Plan.md',
  'v1.2.md',
  'Cafe\u0301 notes.MD',
  'draft.markdown',
]);

it.each([
  ['Map', 'b/Map.md', null],
  ['a/Map', 'a/Map.md', null],
  ['./a/Map', 'b/a/Map.md', null],
  ['../Map', 'Map.md', null],
  ['/Map', 'Map.md', null],
  ['PLAN.md|label', 'Plan.md', null],
  ['Plan#Budget', 'Plan.md', 'Budget'],
  ['Plan#^block', 'Plan.md', '^block'],
  ['#Intro', 'b/X.md', 'Intro'],
  ['v1.2', 'v1.2.md', null],
  ['café notes', 'Cafe\u0301 notes.MD', null],
  ['draft', 'draft.markdown', null],
])('resolves [[%s]] in b/X.md', (innerText, path, heading) => {
  const link = {kind: 'wiki', ...parseWikiLink(innerText)};

  expect(resolver.resolveLink(link, 'b/X.md')).toEqual({path, heading});
});

it.each(['Missing', 'c/Map', 'oadmap', '../../Plan'])(
  'leaves [[%s]] unresolved',
  name => {
    expect(resolver.resolveLink({kind: 'wiki', name}, 'b/X.md')).toBeNull();
  },
);

it.each([
  ['Map.md', {path: 'b/Map.md', heading: null}],
  [
    '../Caf%C3%A9%20notes.md#a%20b',
    {path: 'Cafe\u0301 notes.MD', heading: 'a b'},
  ],
  ['#intro', {path: 'b/X.md', heading: 'intro'}],
  ['Plan.md', null],
  ['https://example.org/Map.md', null],
])('resolves the URL %s in b/X.md', (url, expected) => {
  expect(resolver.resolveLink({kind: 'url', url}, 'b/X.md')).toEqual(expected);
});

it.each([
  ['b/Map.md', 'Map'],
  ['a/Map.md', 'a/Map'],
  ['b/a/Map.md', 'b/a/Map'],
  ['Map.md', '/Map'],
])('names %s in b/X.md', (path, expectedName) => {
  expect(resolver.getLinkName(path, 'b/X.md')).toBe(expectedName);
});

it.each([
  [{kind: 'wiki', name: 'a/My Plan.md'}, 'my plan'],
  [{kind: 'url', url: '../My%20Plan.md#a'}, 'my plan'],
  [{kind: 'wiki', name: '', heading: 'a'}, 'x'],
])('keys %j by its sheet name', (link, expectedKey) => {
  expect(getLinkTargetKey(link, 'b/X.md')).toBe(expectedKey);
});

it.each([
  ['HTTPS://example.org', true],
  ['mailto:a@example.org', true],
  ['tel:123', true],
  ['file:///a', false],
  ['data:text/html,https://a', false],
])('allows %s: %s', (url, expected) => {
  expect(isExternalUrlAllowed(url)).toBe(expected);
});
