import {DomHandler} from 'domhandler';

// The writers recurse into the tree, and browsers stop nesting at about 500 levels.
const MAX_TREE_DEPTH = 200;

// Builds a tree of at most MAX_TREE_DEPTH levels. A deeper element becomes the next
// sibling of its parent, as in a browser, and keeps its text.
export class DepthLimitedHandler extends DomHandler {
  // The numbers of open elements in the HTML and in the tree.
  sourceDepth = 0;
  treeDepth = 0;

  closeElement() {
    super.onclosetag();
    this.treeDepth--;
  }

  onopentag(name, attributes) {
    if (this.treeDepth === MAX_TREE_DEPTH) {
      this.closeElement();
    }
    super.onopentag(name, attributes);
    this.treeDepth++;
    this.sourceDepth++;
  }

  onclosetag() {
    if (this.treeDepth === Math.min(this.sourceDepth, MAX_TREE_DEPTH)) {
      this.closeElement();
    }
    this.sourceDepth--;
  }
}
