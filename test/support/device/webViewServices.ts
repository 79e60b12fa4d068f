export function createFakeWebViewServices() {
  return {};
}
