import {getRoot, types} from 'mobx-state-tree';

// The base of every store whose state belongs to the open library. The Library
// store calls its `openScope` after opening a library, and `closeScope` before
// leaving it.
const LibraryScoped = types
  .model('LibraryScoped')
  .volatile(() => ({scopeDisposers: []}))
  .views(self => ({
    get root() {
      return getRoot(self);
    },

    // {database, libraryId}: the first argument of the functions in database/.
    get scope() {
      return self.root.library.scope;
    },
  }))
  .actions(self => ({
    // Stores override this to load their data and start their reactions.
    openScope() {},

    addScopeDisposer(disposer) {
      self.scopeDisposers.push(disposer);
    },

    closeScope() {
      self.scopeDisposers.splice(0).forEach(disposer => disposer());
    },
  }));

export default LibraryScoped;
