export function prepareOfflineStart() {
  if (__DEV__) return
  // A browser refuses this until it trusts the plant's certificate. The app still works online.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {})
}
