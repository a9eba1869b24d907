import { createAdminClients } from './adminClients';
import { createConfiguredLanguageModel } from './coach/languageModel';
import { createFunctions } from './createFunctions';

// docs/deployment.md describes the `receiptVerifier` and `clipStorage` that a deployment adds here.
module.exports = createFunctions({
  ...createAdminClients(),
  getNow: Date.now,
  languageModel: createConfiguredLanguageModel(process.env),
});
