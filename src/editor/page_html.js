import editorPage from '../../generated/editor_page';
import fontFaces from '../../generated/font_faces';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${editorPage.scriptHash}'`,
  "style-src 'unsafe-inline'",
  'img-src blob: data:',
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

export const EDITOR_PAGE_HTML = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Editor</title>
<style>${Object.values(fontFaces).join('\n')}</style>
<style>${editorPage.styles}</style>
</head>
<body><script>${editorPage.script}</script></body>
</html>`;
