import { DEV_SERVER_URL } from '../addresses';
import { DEV_SERVER, EMULATORS, PHONE_METRO, PREVIEW_METRO } from './servers';
import { runWithStack } from './stack';

runWithStack([EMULATORS, DEV_SERVER, PREVIEW_METRO, PHONE_METRO], () => {
  console.log(`
Doorstep is running.

  Browser   ${DEV_SERVER_URL}
  Phone     npm run ios, or npm run android, in another terminal

Press Ctrl-C to stop.`);
  return new Promise(() => {});
});
