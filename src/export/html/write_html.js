import {toBase64} from '@exodus/bytes/base64.js';
import {Text} from 'domhandler';
import {DomUtils} from 'htmlparser2';
import {
  formatContentCss,
  formatFontFaces,
  formatPrintCss,
  formatScreenCss,
} from './css';

const POLICY_DIRECTIVES = [
  "default-src 'none'",
  'img-src data:',
  'font-src data:',
  "style-src 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'",
];

function serializeNodes(nodes) {
  return DomUtils.getOuterHTML(nodes, {encodeEntities: 'utf8'});
}

export function escapeHtml(text) {
  return serializeNodes(new Text(text));
}

// Resolves to the HTML of `content`, with its images as data URIs.
export async function serializeContent(content, task) {
  const {bodyNodes, notes, imagesByElement} = content;
  await task
    .createSubtask(0, 0.5)
    .visitItems([...imagesByElement], ([element, image]) => {
      // WebKit may paint a page before it has decoded a large image.
      element.attribs.decoding = 'sync';
      element.attribs.src = `data:${image.mimeType};base64,${toBase64(
        image.bytes,
      )}`;
    });
  const parts = [];
  await task
    .createSubtask(0.5, 1)
    .visitItems(bodyNodes, node => parts.push(serializeNodes(node)));
  if (notes.length > 0) {
    parts.push(
      `<ol class="notes" role="doc-endnotes">${serializeNodes(notes)}</ol>`,
    );
  }
  return parts.join('');
}

// The page can load nothing, and runs only a script that carries `scriptNonce`.
export function formatHtmlPage({title, style, css, body, scriptNonce}) {
  const directives = scriptNonce
    ? [...POLICY_DIRECTIVES, `script-src 'nonce-${scriptNonce}'`]
    : POLICY_DIRECTIVES;
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${directives.join('; ')}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${formatFontFaces(style)}</style>
<style>${formatContentCss(style)}${css}</style>
</head>
<body>
${body}
</body>
</html>
`;
}

// Resolves to the page that the PDF engine prints. `extraCss` ends its style sheet.
export async function writePrintHtml(
  {content, title, style, layout, task},
  extraCss = '',
) {
  const body = `<main>${await serializeContent(content, task)}</main>`;
  const css = formatPrintCss({style, layout, title}) + extraCss;
  return formatHtmlPage({title, style, body, css});
}

// Resolves to the bytes of a self-contained .html file.
export async function writeHtml(input) {
  const html = await writePrintHtml(input, formatScreenCss(input.layout));
  return new TextEncoder().encode(html);
}
