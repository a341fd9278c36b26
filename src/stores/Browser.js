import LibraryScoped from './models/LibraryScoped';

const Browser = LibraryScoped.named('Browser')
  .views(() => ({
    // The group in which new sheets and groups are created.
    get currentGroupPath() {
      return '';
    },
  }))
  .actions(self => ({
    openScope() {
      self.root.catalog.scanLibrary();
    },
  }));

export default Browser;
