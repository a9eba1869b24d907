// Makes the dev stack's ports reachable at 127.0.0.1 on every connected Android device.
import {
  adb,
  getAdbPath,
  tryRunAdbReverse,
} from '@react-native-community/cli-platform-android';
import { DEV_PORTS } from '../addresses';

for (const deviceId of adb.getDevices(getAdbPath())) {
  for (const port of Object.values(DEV_PORTS)) {
    tryRunAdbReverse(port, deviceId);
  }
}
