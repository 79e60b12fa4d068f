import { expect } from '@playwright/test';

/** Returns when the phone's complete copy of the clinic was last current, or 0 without one. */
function getSyncTime({ page }, clinic) {
  return page.evaluate(clinicId => {
    const state = JSON.parse(window.localStorage.getItem('persist:root'));
    const copy = JSON.parse(state.offlineCopies)[clinicId];
    return copy?.isDirectoryComplete ? copy.syncedAt : 0;
  }, clinic.id);
}

/** Runs `action`, and waits for the synchronisation that it causes. */
export async function runAndWaitForSync(app, clinic, action) {
  const startTime = Date.now();
  await action();
  await expect
    .poll(() => getSyncTime(app, clinic), { timeout: 90_000 })
    .toBeGreaterThan(startTime);
}

export async function disconnectApp(app) {
  await app.page.context().setOffline(true);
  await expect(app.getText('No connection')).toBeVisible();
}

export function reconnectApp(app) {
  return app.page.context().setOffline(false);
}
