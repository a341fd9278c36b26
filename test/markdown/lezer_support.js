import {isSheetLink} from '../../src/markdown/link_resolution';
import {lezerParser} from '../../src/markdown/lezer_parser';
import {findReferences} from '../../src/markdown/references';

// Each node of `tree` as [name, from, to].
export function listNodes(tree) {
  const nodes = [];
  tree.iterate({
    enter({name, from, to}) {
      nodes.push([name, from, to]);
    },
  });
  return nodes;
}

export function getNodeTexts(text, nodeName) {
  return listNodes(lezerParser.parse(text))
    .filter(([name]) => name === nodeName)
    .map(([, from, to]) => text.slice(from, to));
}

// The tags, sheet link targets and headings ([level, line offset]) by Lezer.
export function readWithLezer(text) {
  const {links, tags} = findReferences(text);
  return {
    tags: [...new Set(tags.map(tag => tag.name))],
    links: links
      .filter(({syntax, source}) => isSheetLink({kind: syntax, url: source}))
      .map(link => link.source),
    headings: listNodes(lezerParser.parse(text))
      .filter(([name]) => /Heading\d$/.test(name))
      .map(([name, from]) => [
        Number(name.slice(-1)),
        text.lastIndexOf('\n', from) + 1,
      ]),
  };
}
