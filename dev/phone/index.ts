// Installs crypto.getRandomValues, which nanoid and Firestore need, before either loads.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { registerNotificationHandlers } from '../../src/platform/notifier';
import { DevApp } from './DevApp';
import { connectPhone } from './stackConnection';

registerNotificationHandlers();
connectPhone();
AppRegistry.registerComponent(appName, () => DevApp);
