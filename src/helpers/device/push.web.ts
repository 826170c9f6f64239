// The web app is told by e-mail and through its socket.

export async function obtainPushToken(): Promise<string | null> {
  return null;
}

export function watchNotificationTaps(_onTap: (address: string) => void): () => void {
  return () => {};
}
