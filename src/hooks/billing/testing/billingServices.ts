import type { Entitlement } from '@doorstep/core';
import { act } from '@testing-library/react-native';
import { advanceTimers } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';

/** Returns services whose server holds `entitlement`. */
export function createBillingServices(entitlement: Entitlement) {
  const services = createTestServices();
  services.backend.entitlement.setEntitlement(entitlement);
  return services;
}

export async function setOnline(services, isOnline: boolean) {
  act(() => services.connectivity.setOnline(isOnline));
  await advanceTimers();
}
