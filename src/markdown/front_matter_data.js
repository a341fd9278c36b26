import {EVENT_ID, YAMLException, load, parseEvents} from 'js-yaml';
import {normalizeTagName} from './tags';

const TAGS_KEY_PATTERN = /^tags$/i;
const TAG_WORD_PATTERN = /[^\s,#]+/g;
const TAG_PHRASE_PATTERN = /[^\s,#]+(?: +[^\s,#]+)*/g;
// Aliases can form cycles or expand exponentially when the map is stored.
const LOAD_OPTIONS = {maxAliases: 0};

// Invalid YAML is an expected state while the user types, and has no data.
function readYaml(readData) {
  try {
    return readData();
  } catch (error) {
    if (error instanceof YAMLException) {
      return null;
    }
    throw error;
  }
}

// The YAML as a plain object, or null if it is not a valid mapping.
export function parseFrontMatter(yamlText) {
  const data = readYaml(() => load(yamlText, LOAD_OPTIONS));
  return typeof data === 'object' && !Array.isArray(data) ? data : null;
}

// The scalar events in the value of the top-level `tags` key.
function findTagScalars(yamlText) {
  const events = readYaml(() => parseEvents(yamlText, {})) ?? [];
  const scalars = [];
  let depth = 0;
  let nodeCount = 0;
  let isInTags = false;
  // The first two events open the document and its root node.
  const rootEvents =
    events[1]?.type === EVENT_ID.MAPPING ? events.slice(2) : [];
  for (const event of rootEvents) {
    const isScalar = event.type === EVENT_ID.SCALAR;
    if (event.type === EVENT_ID.POP) {
      depth--;
    } else if (depth === 0 && nodeCount++ % 2 === 0) {
      isInTags =
        isScalar &&
        TAGS_KEY_PATTERN.test(yamlText.slice(event.valueStart, event.valueEnd));
    } else if (isInTags && isScalar && depth <= 1) {
      scalars.push({...event, isListItem: depth === 1});
    }
    if (event.type === EVENT_ID.MAPPING || event.type === EVENT_ID.SEQUENCE) {
      isInTags = isInTags && event.type === EVENT_ID.SEQUENCE;
      depth++;
    }
  }
  return scalars;
}

// The tags as {name, from, to}, with offsets into `yamlText`. Commas separate
// tags; so do spaces, except in a list item.
export function findFrontMatterTags(yamlText) {
  if (!/tags/i.test(yamlText)) {
    return [];
  }
  return findTagScalars(yamlText).flatMap(
    ({valueStart, valueEnd, isListItem}) => {
      const value = yamlText.slice(valueStart, valueEnd);
      const pattern = isListItem ? TAG_PHRASE_PATTERN : TAG_WORD_PATTERN;
      return [...value.matchAll(pattern)]
        .map(match => ({
          name: normalizeTagName(match[0]),
          from: valueStart + match.index,
          to: valueStart + match.index + match[0].length,
        }))
        .filter(({name}) => !['', '~', 'null'].includes(name));
    },
  );
}
