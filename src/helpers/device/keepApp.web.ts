/** So that the app opens offline. A private window, or a page without HTTPS, goes without. */
export function keepAppOnDevice(): void {
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}
