/** So that the next person to sign in does not land on the last one's screen. */
export function clearAddressBar(): void {
  window.history.replaceState(null, '', '/');
}
