// PLACEHOLDER
export function createFakeReceiptVerifier(): undefined {
  return undefined;
}
