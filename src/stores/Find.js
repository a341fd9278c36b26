import LibraryScoped from './models/LibraryScoped';

const Find = LibraryScoped.named('Find');

export default Find;
