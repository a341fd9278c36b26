import LibraryScoped from './models/LibraryScoped';

const TableEditor = LibraryScoped.named('TableEditor');

export default TableEditor;
