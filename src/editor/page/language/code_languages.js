import {StreamLanguage} from '@codemirror/language';
import {
  c,
  cpp,
  csharp,
  dart,
  java,
  kotlin,
  objectiveC,
  scala,
} from '@codemirror/legacy-modes/mode/clike';
import {css, less, sCSS} from '@codemirror/legacy-modes/mode/css';
import {diff} from '@codemirror/legacy-modes/mode/diff';
import {dockerFile} from '@codemirror/legacy-modes/mode/dockerfile';
import {go} from '@codemirror/legacy-modes/mode/go';
import {haskell} from '@codemirror/legacy-modes/mode/haskell';
import {
  javascript,
  json,
  typescript,
} from '@codemirror/legacy-modes/mode/javascript';
import {lua} from '@codemirror/legacy-modes/mode/lua';
import {perl} from '@codemirror/legacy-modes/mode/perl';
import {powerShell} from '@codemirror/legacy-modes/mode/powershell';
import {properties} from '@codemirror/legacy-modes/mode/properties';
import {python} from '@codemirror/legacy-modes/mode/python';
import {r} from '@codemirror/legacy-modes/mode/r';
import {ruby} from '@codemirror/legacy-modes/mode/ruby';
import {rust} from '@codemirror/legacy-modes/mode/rust';
import {shell} from '@codemirror/legacy-modes/mode/shell';
import {standardSQL} from '@codemirror/legacy-modes/mode/sql';
import {stex} from '@codemirror/legacy-modes/mode/stex';
import {swift} from '@codemirror/legacy-modes/mode/swift';
import {toml} from '@codemirror/legacy-modes/mode/toml';
import {html, xml} from '@codemirror/legacy-modes/mode/xml';
import {yaml} from '@codemirror/legacy-modes/mode/yaml';

const MODES = [
  [c, ['c', 'h']],
  [cpp, ['cpp', 'c++', 'cc', 'hpp']],
  [csharp, ['csharp', 'c#', 'cs']],
  [css, ['css']],
  [dart, ['dart']],
  [diff, ['diff', 'patch']],
  [dockerFile, ['dockerfile', 'docker']],
  [go, ['go', 'golang']],
  [haskell, ['haskell', 'hs']],
  [html, ['html', 'vue']],
  [java, ['java']],
  [javascript, ['javascript', 'js', 'jsx', 'mjs', 'cjs']],
  [json, ['json', 'jsonc', 'json5']],
  [kotlin, ['kotlin', 'kt']],
  [less, ['less']],
  [lua, ['lua']],
  [objectiveC, ['objective-c', 'objectivec', 'objc']],
  [perl, ['perl', 'pl']],
  [powerShell, ['powershell', 'ps1']],
  [properties, ['ini', 'properties']],
  [python, ['python', 'py']],
  [r, ['r']],
  [ruby, ['ruby', 'rb']],
  [rust, ['rust', 'rs']],
  [scala, ['scala']],
  [sCSS, ['scss']],
  [shell, ['shell', 'sh', 'bash', 'zsh']],
  [standardSQL, ['sql']],
  [stex, ['latex', 'tex']],
  [swift, ['swift']],
  [toml, ['toml']],
  [typescript, ['typescript', 'ts', 'tsx']],
  [xml, ['xml', 'svg', 'plist']],
  [yaml, ['yaml', 'yml']],
];

const parsersByMode = new Map();

// Returns the parser for a fence's language name, or null.
export function findCodeParser(languageName) {
  const lowerCaseName = languageName.toLowerCase();
  const [mode] = MODES.find(([, names]) => names.includes(lowerCaseName)) ?? [];
  if (!mode) {
    return null;
  }
  if (!parsersByMode.has(mode)) {
    parsersByMode.set(mode, StreamLanguage.define(mode).parser);
  }
  return parsersByMode.get(mode);
}
