import {types} from 'mobx-state-tree';

const EditorState = types
  .model('EditorState', {
    view: types.optional(
      types.enumeration(['raw', 'dual', 'formatted']),
      'formatted',
    ),
    cursorOffset: 0,
    selectionEnd: 0,
    scrollAnchor: 0,
    foldedHeadingOffsets: types.frozen([]),
    focusMode: types.optional(
      types.enumeration(['off', 'paragraph', 'sentence']),
      'off',
    ),
    typewriter: false,
    composition: false,
  })
  .actions(self => ({
    updateState(changes) {
      Object.assign(self, changes);
    },
  }));

export default EditorState;
