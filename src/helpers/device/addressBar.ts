/** A phone has no address bar to clear. */
export function clearAddressBar(): void {}
