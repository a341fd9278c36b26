import LibraryScoped from './models/LibraryScoped';

const Dashboard = LibraryScoped.named('Dashboard');

export default Dashboard;
