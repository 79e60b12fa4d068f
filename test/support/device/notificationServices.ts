export function createFakeNotificationServices() {
  return {};
}
