import {analyzeSheetInSlices} from '../../markdown/analysis';
import {getLinkTargetKey} from '../../markdown/link_resolution';
import {getParentPath} from '../../utils/paths';
import {getContentHashInSlices} from '../content_hash';
import {foldText} from './text_folding';

const FOLD_CHUNK_LENGTH = 200 * 1000;

// V8 keeps the whole sheet's text alive for as long as a substring of it lives.
function detachStrings(value) {
  return JSON.parse(JSON.stringify(value));
}

async function foldTextInSlices(text, yieldIfDue) {
  let foldedText = '';
  let start = 0;
  while (start < text.length) {
    const lineEnd = text.indexOf('\n', start + FOLD_CHUNK_LENGTH);
    const end = lineEnd === -1 ? text.length : lineEnd;
    await yieldIfDue();
    foldedText += foldText(text.slice(start, end));
    start = end;
  }
  return foldedText;
}

function createBacklink({context, label, ...link}, fromPath) {
  return {toName: getLinkTargetKey(link, fromPath), link, context, label};
}

// The `fields` of a sheet's row and the `content` that only the database holds.
export async function describeSheet(
  {path, bytes, text, format, modifiedAt},
  yieldIfDue,
) {
  const contentHash = await getContentHashInSlices(bytes, yieldIfDue);
  const analysis = await analyzeSheetInSlices(text);
  const foldedText = await foldTextInSlices(text, yieldIfDue);
  const backlinks = analysis.links.map(link => createBacklink(link, path));
  await yieldIfDue();
  return {
    fields: {
      status: 'indexed',
      modifiedAt,
      size: bytes.length,
      contentHash,
      lineEnding: format.lineEnding,
      hasBOM: format.hasBOM,
      excerpt: detachStrings(analysis.excerpt),
      tags: detachStrings(analysis.tags),
      wordCount: analysis.wordCount,
      charCount: analysis.charCount,
      sentenceCount: analysis.sentenceCount,
    },
    content: {
      text,
      foldedText,
      frontMatter: analysis.frontMatter,
      linksOut: [...new Set(backlinks.map(backlink => backlink.toName))],
      backlinks,
      tags: analysis.tags.map(fullName => ({
        fullName,
        parent: getParentPath(fullName) || null,
      })),
    },
  };
}
