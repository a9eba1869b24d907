import type { Entitlement } from '@doorstep/core';
import { createTestServices } from '../../../testing/testServices';

/** Returns services whose server holds `entitlement`. */
export function createBillingServices(entitlement: Entitlement) {
  const services = createTestServices();
  services.backend.entitlement.setEntitlement(entitlement);
  return services;
}
