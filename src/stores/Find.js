import {comparer, reaction} from 'mobx';
import {applySnapshot} from 'mobx-state-tree';
import LibraryScoped from './models/LibraryScoped';

// Find and Replace in the shown sheet. The editor page does the matching.
const Find = LibraryScoped.named('Find')
  .props({
    isOpen: false,
    isReplaceShown: false,
    query: '',
    replacement: '',
    isCaseSensitive: false,
    isWholeWord: false,
    matchCount: 0,
    matchIndex: -1,
    // Each change moves the keyboard focus to the query field.
    focusRequestCount: 0,
  })
  .views(self => ({
    get pageQuery() {
      const {isOpen, query, isCaseSensitive, isWholeWord} = self;
      return {query: isOpen ? query : '', isCaseSensitive, isWholeWord};
    },
  }))
  .actions(self => {
    const {editor, layout} = self.root;

    return {
      openScope() {
        [
          // A new page starts without a query, so a newly shown tab repeats it.
          reaction(
            () => [self.pageQuery, editor.shownTab?.documentId],
            () => editor.sendMessage('setSearchQuery', self.pageQuery),
            {equals: comparer.structural},
          ),
          reaction(
            () => layout.isEditorVisible,
            () => self.updateFields({isOpen: false}),
          ),
          () => applySnapshot(self, {}),
        ].forEach(self.addScopeDisposer);
      },

      openFind() {
        self.isOpen = true;
        self.focusRequestCount++;
      },

      // The editor shows the selected match only while it has the focus.
      closeFind() {
        self.isOpen = false;
        editor.focusEditor();
      },

      updateFields(fields) {
        Object.assign(self, fields);
      },

      setMatches({matchCount, matchIndex}) {
        self.updateFields({matchCount, matchIndex});
      },

      findNext: () => editor.sendMessage('findNext'),
      findPrevious: () => editor.sendMessage('findPrevious'),
      replaceMatch: () =>
        editor.sendMessage('replaceMatch', {replacement: self.replacement}),
      replaceAllMatches: () =>
        editor.sendMessage('replaceAllMatches', {
          replacement: self.replacement,
        }),
    };
  });

export default Find;
