/** A phone app is not reloaded, and cannot ask before it is closed. */
export function askBeforeUnload(): () => void {
  return () => {};
}
