import LibraryScoped from './models/LibraryScoped';

const Goals = LibraryScoped.named('Goals');

export default Goals;
