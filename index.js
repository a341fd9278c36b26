import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/screens/App';
import {createNativeServices} from './src/services/native_services';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
