import LibraryScoped from './models/LibraryScoped';

const Links = LibraryScoped.named('Links');

export default Links;
