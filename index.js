// Installs crypto.getRandomValues, which nanoid and Firestore need, before either loads.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { registerNotificationHandlers } from './src/platform/notifier';
import { createProductionServices } from './src/platform/productionServices';

const services = createProductionServices();

function ProductionApp() {
  return <App services={services} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => ProductionApp);
