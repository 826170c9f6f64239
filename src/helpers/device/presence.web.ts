/** A browser has no such prompt. */
export async function confirmPresence(_promptMessage?: string): Promise<boolean> {
  return true;
}
