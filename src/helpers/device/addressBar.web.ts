/** The browser holds the address until there is a navigator, which reads it by itself. */
export function watchAddressBar(): () => void {
  return () => {};
}

export const linkSource = {};

export function clearAddressBar(): void {
  window.history.replaceState(null, '', '/');
}
