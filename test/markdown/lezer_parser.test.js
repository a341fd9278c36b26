import {getNodeTexts} from './lezer_support';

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
  ['%%\na\n\nb', 'Document', ['%%\na\n\nb']],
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
