import {analyzeSheet} from '../../src/markdown/analysis';
import {readWithLezer} from './lezer_support';

function readWithMarkdownIt(text) {
  const {tags, links, headings} = analyzeSheet(text);
  return {
    tags,
    links: links.map(link => link.name ?? link.url),
    headings: headings.map(({level, offset}) => [level, offset]),
  };
}

const TAG_FIXTURES = [
  ['#one two #three', ['one', 'three']],
  ['#project/draft, #a_b-c.', ['project/draft', 'a_b-c']],
  [
    '#2027 #猫 #Ünï #हिन्दी #می\u200cروم',
    ['2027', '猫', 'Ünï', 'हिन्दी', 'می\u200cروم'],
  ],
  ['#cafe\u0301', ['cafe\u0301']],
  ['#a//b/ #/', ['a/b']],
  ['a#b (#c) **#d** \\#e &#35;f ## #\ufe0f\u20e3', []],
  [
    'https://example.org/#top [see #x](u)\n\n```\n#pragma\n```\n\n#real',
    ['real'],
  ],
  ['`a #code`\n\n    #indented', []],
  ['![alt #x](a.png) [[Plan| #y]]', []],
  ['[see #x][label]\n\n[label]: u', []],
  ['[later #x] and [ #y', ['x', 'y']],
  ['plain\n\n> plain\n> #a\n\n- [ ] plain\n\n#b', ['a', 'b']],
  ['# Title #draft', ['draft']],
  ['- #a\n- [ ] #b\n\n>#c\n>#d', ['a', 'b', 'c', 'd']],
  ['| #a | b |\n|-|-|\n|#c| d |', ['a', 'c']],
  ['*a #b* ==c #d==', ['b', 'd']],
  ['a %% #b %% <!-- #c --> #d', ['d']],
  ['%%\n#a\n\n#b\n%%\n#c', ['c']],
  ['text\n%% #a\n\n#b %% #c', ['c']],
  ['text %% #a\n%%\n\n#b', ['b']],
  ['> %%\n> #a\n>\n> %%\n\n#b', ['b']],
  ['- %%\n  #a\n\n  #b %%\n- #c', ['c']],
  ['> %%\n> #a\n\n#b %%', ['a', 'b']],
  ['- %%\n  #a\n\n  ```\n  #b\n  ```\n- #c', ['a', 'c']],
  ['100%% #a', ['a']],
  ['%% open #a\n\n#b\n\n    #c', ['a', 'b']],
  ['---\ncolor: x #a\n---\n#b', ['b']],
  ['---\n#a', ['a']],
  ['<img src="a.png" width="9">\n#a', ['a']],
  ['<div>\n#a\n</div>', []],
  ['[^n]: #a\n\n    #b', ['a', 'b']],
];

const LINK_FIXTURES = [
  [
    '[[Plan]] [[Plan|x]] [[Plan#H]] [[a/Plan]]',
    ['Plan', 'Plan', 'Plan', 'a/Plan'],
  ],
  ['[[#Intro]] [x](#intro)', ['', '#intro']],
  ['[[ Plan ]] [[v1.2]] [[Plan.md]]', ['Plan', 'v1.2', 'Plan.md']],
  ['[[]] [[ ]] [[|x]] [[a\nb]] \\[[c]] [[d', []],
  ['`[[a]]` %%[[b]]%% <!-- [[c]] -->', []],
  ['![[Plan]] ![[cat.png|300]]', ['Plan']],
  ['[[1]](a.md) [see [2] here](b.md)', ['a.md', 'b.md']],
  [
    '[a](b.md) [c](<d e.MD#f>) [g](../h%20i.markdown "t")',
    ['b.md', 'd e.MD#f', '../h%20i.markdown'],
  ],
  ['[a](https://example.org/b.md) [c](d.pdf) ![e](f.md) notes.md', []],
  ['[a][r]\n\n[r]: b.md', ['b.md']],
  ['|a|b|\n|-|-|\n|[[Plan\\|the plan]]|[[Next]]|', ['Plan', 'Next']],
  ['|a|b|\n|-|-|\n|[[Plan|the plan]]|[[Next]]|', ['Plan', 'Next']],
  ['> %% [[a]]\n> b\n>\n> [[c]]', ['a', 'c']],
  ['x[^n]\n\n[^n]: [[Plan]]', ['Plan']],
];

const HEADING_FIXTURES = [
  [
    '# a\n\nb\n---\n> ### c',
    [
      [1, 0],
      [2, 5],
      [3, 11],
    ],
  ],
  ['---\nk: v\n---\nA\n\n---\nB\n---', [[2, 20]]],
  ['---\n# a', [[1, 4]]],
  ['\n---\nk: v\n---', [[2, 5]]],
  ['```\n# a\n```\n%%\n# b\n%%\n<!--\n\n# c\n-->', []],
  ['%% open\n# a', [[1, 8]]],
  ['<img src="a.png" />\n# a', [[1, 20]]],
];

describe.each([
  ['markdown-it', readWithMarkdownIt],
  ['Lezer', readWithLezer],
])('%s', (parserName, readText) => {
  it.each(TAG_FIXTURES)('reads the tags of %j', (text, expectedTags) => {
    expect(readText(text).tags).toEqual(expectedTags);
  });

  it.each(LINK_FIXTURES)('reads the links of %j', (text, expectedLinks) => {
    expect(readText(text).links).toEqual(expectedLinks);
  });

  it.each(HEADING_FIXTURES)('reads the headings of %j', (text, expected) => {
    expect(readText(text).headings).toEqual(expected);
  });
});
