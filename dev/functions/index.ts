import { createAdminClients } from '../../functions/src/adminClients';
import { createConfiguredLanguageModel } from '../../functions/src/coach/languageModel';
import { createFunctions } from '../../functions/src/createFunctions';
import { createDirectoryClipStorage } from './directoryClipStorage';
import { createFakeReceiptVerifier } from './fakeReceiptVerifier';

module.exports = createFunctions({
  ...createAdminClients(),
  getNow: Date.now,
  clipStorage: createDirectoryClipStorage(),
  languageModel: createConfiguredLanguageModel(process.env),
  receiptVerifier: createFakeReceiptVerifier(),
});
