import LibraryScoped from './models/LibraryScoped';

const DeletedSheets = LibraryScoped.named('DeletedSheets');

export default DeletedSheets;
