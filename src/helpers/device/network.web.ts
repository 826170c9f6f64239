export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  const watching = new AbortController();
  window.addEventListener('online', report, watching);
  window.addEventListener('offline', report, watching);
  report();
  return () => watching.abort();
}
