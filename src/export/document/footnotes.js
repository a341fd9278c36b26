import {DomUtils} from 'htmlparser2';
import {createElement, hasClass} from './dom';

function findPlaceholders(nodes) {
  return DomUtils.findAll(element => 'data-note' in element.attribs, nodes);
}

function createReference(number, isFirst) {
  const attributes = {href: `#note_${number}`};
  if (isFirst) {
    attributes.id = `citation_${number}`;
  }
  return createElement(
    'sup',
    {class: 'note-reference', 'data-number': String(number)},
    [createElement('a', attributes, [String(number)])],
  );
}

// Returns {number, isFirst} for a footnote reference, and null for other nodes.
export function getCitation(node) {
  if (!hasClass(node, 'note-reference')) {
    return null;
  }
  return {
    number: Number(node.attribs['data-number']),
    isFirst: 'id' in node.children[0].attribs,
  };
}

// Numbers the references under `bodyNodes` in reading order, continuing `notes`,
// and appends each note's <li> to `notes`. `noteElements` holds those <li>
// elements by label.
export function numberFootnotes(bodyNodes, noteElements, notes) {
  const numbersByLabel = new Map();

  function addNote(label) {
    const noteElement = noteElements.get(label);
    const number = notes.push(noteElement);
    noteElement.attribs.id = `note_${number}`;
    numbersByLabel.set(label, number);
    return number;
  }

  function citeNote(placeholder) {
    const label = placeholder.attribs['data-note'];
    const isFirst = !numbersByLabel.has(label);
    const number = isFirst ? addNote(label) : numbersByLabel.get(label);
    const reference = createReference(number, isFirst);
    DomUtils.replaceElement(placeholder, reference);
    return reference;
  }

  // Word and RTF cannot start a footnote inside another, so a note that is
  // first cited from a note is also cited in the body, after its parent.
  function citeNestedNotes(noteElement, bodyReference) {
    let lastReference = bodyReference;
    for (const placeholder of findPlaceholders(noteElement.children)) {
      const label = placeholder.attribs['data-note'];
      if (!numbersByLabel.has(label)) {
        const reference = createReference(addNote(label), true);
        DomUtils.append(lastReference, reference);
        lastReference = reference;
      }
      citeNote(placeholder);
    }
    return lastReference;
  }

  // Keeps notes 1 and 2, cited side by side, from reading as note 12.
  function separateReferences(reference) {
    if (reference.prev && getCitation(reference.prev)) {
      DomUtils.prepend(reference, createElement('sup', {}, [',']));
    }
  }

  for (const placeholder of findPlaceholders(bodyNodes)) {
    const firstNewIndex = notes.length;
    let lastReference = citeNote(placeholder);
    for (let index = firstNewIndex; index < notes.length; index++) {
      lastReference = citeNestedNotes(notes[index], lastReference);
    }
  }
  if (numbersByLabel.size > 0) {
    DomUtils.findAll(getCitation, [
      ...bodyNodes,
      ...noteElements.values(),
    ]).forEach(separateReferences);
  }
}
