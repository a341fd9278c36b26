import LibraryScoped from './models/LibraryScoped';

const Versions = LibraryScoped.named('Versions');

export default Versions;
