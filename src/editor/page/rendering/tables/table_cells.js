import {RangeSet, Text} from '@codemirror/state';
import {Decoration} from '@codemirror/view';
import {inlineParser} from '../../language/parsers';
import {inlineRenderers} from '../constructs/inline';
import {createElement} from '../dom';
import {RenderContext} from '../render_context';

function wrapInMarks(node, marks) {
  return marks.reduceRight((child, {spec}) => {
    const element = createElement('span', spec.class, spec.attributes);
    element.append(child);
    return element;
  }, node);
}

// Fills `element` with a cell's text, through the renderers of body text.
export function renderCell(view, element, text) {
  const context = new RenderContext({
    state: view.state,
    range: {from: 0, to: text.length},
    cell: {doc: Text.of([text]), tree: inlineParser.parse(text)},
  });
  context.renderNodes(inlineRenderers);
  RangeSet.spans([Decoration.set(context.decorations, true)], 0, text.length, {
    span(from, to, marks) {
      element.append(wrapInMarks(text.slice(from, to), marks));
    },
    point(from, to, {spec}, marks) {
      if (spec.widget) {
        element.append(wrapInMarks(spec.widget.toDOM(view), marks));
      }
    },
  });
}
