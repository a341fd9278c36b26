import LibraryScoped from './models/LibraryScoped';

const Conflicts = LibraryScoped.named('Conflicts');

export default Conflicts;
