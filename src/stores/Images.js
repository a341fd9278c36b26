import LibraryScoped from './models/LibraryScoped';

const Images = LibraryScoped.named('Images');

export default Images;
