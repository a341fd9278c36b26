// Locates the links, images and tags of a sheet by exact offset.
import {getComparisonKey} from '../utils/paths';
import {findImageTags} from './images';
import {lezerParser} from './lezer_parser';
import {matchTag} from './tags';
import {parseDestination} from './urls';
import {LABELED_WIKI_LINK_PATTERN, matchWikiLink} from './wiki_links';

// Every link, image and tag has one of these.
const REFERENCE_MARK_PATTERN = /[[#<]/;

const plainParagraphParser = {
  nextLine: () => false,
  finish: (context, leaf) => !REFERENCE_MARK_PATTERN.test(leaf.content),
};

// Omits the paragraphs that cannot hold a reference, since inline parsing takes
// most of the time. The rule follows those of all other leaf blocks.
const referenceParser = lezerParser.configure({
  parseBlock: [
    {
      name: 'PlainParagraph',
      leaf: () => plainParagraphParser,
      after: 'TaskList',
    },
  ],
});

// Lezer ends a table cell at the pipe of `[[Name|label]]`. Offsets are unchanged.
function maskWikiLinkPipes(text) {
  return text.replace(new RegExp(LABELED_WIKI_LINK_PATTERN, 'g'), source =>
    source.replace(/\\?\|/, separator => ' '.repeat(separator.length)),
  );
}

function getLabelKey(label) {
  return getComparisonKey(label.replace(/\s+/g, ' ').trim());
}

// The label of a reference image or of a definition.
function getReferenceKey(node, text) {
  const label = node.getChild('LinkLabel');
  if (label && label.to - label.from > '[]'.length) {
    return getLabelKey(text.slice(label.from + 1, label.to - 1));
  }
  const [openingMark, closingMark] = node.getChildren('LinkMark');
  return getLabelKey(text.slice(openingMark.to, closingMark.from));
}

// A URL child that directly follows no `(` or `:` mark is an autolink in the text.
function findDestination(node, text) {
  const urlNode = node.getChildren('URL').pop();
  let markNode = urlNode?.prevSibling;
  while (markNode?.name === 'QuoteMark') {
    markNode = markNode.prevSibling;
  }
  if (markNode?.name !== 'LinkMark' || !'(:'.includes(text[markNode.from])) {
    return null;
  }
  const bracketLength = text[urlNode.from] === '<' ? 1 : 0;
  return {
    syntax: 'markdown',
    source: parseDestination(text.slice(urlNode.from, urlNode.to)),
    from: urlNode.from + bracketLength,
    to: urlNode.to - bracketLength,
    hasAngleBrackets: bracketLength > 0,
  };
}

function createWikiReference(node, {parsed, openingMark, innerText}) {
  const from = node.from + openingMark.length + innerText.indexOf(parsed.name);
  return {
    syntax: 'wiki',
    source: parsed.name,
    from,
    to: from + parsed.name.length,
    wikiLink: {...parsed, from: node.from, to: node.to},
  };
}

function findHtmlImages(node, text) {
  return findImageTags(text.slice(node.from, node.to)).map(imageTag => ({
    syntax: 'html',
    source: imageTag.source,
    from: node.from + imageTag.sourceFrom,
    to: node.from + imageTag.sourceTo,
  }));
}

function parseReferences(text) {
  const links = [];
  const images = [];
  const tags = [];
  const definitions = [];
  const imageKeys = new Set();

  function collectNode({name, node}) {
    if (name === 'WikiLink' || name === 'WikiImage') {
      const match = matchWikiLink(text, node.from);
      if (match) {
        const references = match.isImage ? images : links;
        references.push(createWikiReference(node, match));
      }
    } else if (name === 'Link' || name === 'Image') {
      const destination = findDestination(node, text);
      if (destination) {
        (name === 'Link' ? links : images).push(destination);
      } else if (name === 'Image') {
        imageKeys.add(getReferenceKey(node, text));
      }
    } else if (name === 'LinkReference') {
      const destination = findDestination(node, text);
      definitions.push({key: getReferenceKey(node, text), destination});
    } else if (name === 'HTMLTag' || name === 'HTMLBlock') {
      findHtmlImages(node, text).forEach(image => images.push(image));
    } else if (name === 'Tag') {
      const tagName = matchTag(text.slice(node.from, node.to), 0).name;
      tags.push({name: tagName, from: node.from + 1, to: node.to});
    }
  }

  referenceParser.parse(maskWikiLinkPipes(text)).iterate({enter: collectNode});
  for (const {key, destination} of definitions) {
    (imageKeys.has(key) ? images : links).push(destination);
  }
  const compareOffsets = (first, second) => first.from - second.from;
  return {
    links: links.sort(compareOffsets),
    images: images.sort(compareOffsets),
    tags,
  };
}

// A rename calls findReferences with the same text several times in a row.
let lastParse = null;

// Returns {links, images, tags}, outside code and comments. A link or an image is
// {syntax: 'markdown'|'html'|'wiki', source, from, to}, where text[from, to) is
// the URL or the wiki name. A tag is {name, from, to}, without its `#`. The result
// is shared between callers and must not be changed.
export function findReferences(text) {
  if (lastParse?.text !== text) {
    lastParse = {text, references: parseReferences(text)};
  }
  return lastParse.references;
}
