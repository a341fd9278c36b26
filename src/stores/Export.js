import LibraryScoped from './models/LibraryScoped';

const Export = LibraryScoped.named('Export');

export default Export;
