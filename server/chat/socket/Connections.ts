import type { Connection } from './Connection';

/** This process's open sockets, found by their user's id or their facility's. */
export class Connections {
  readonly all = new Set<Connection>();
  private readonly byId = new Map<string, Set<Connection>>();

  add(connection: Connection): void {
    const { userId, facilityId } = connection.actor;
    const ids = facilityId ? [userId, facilityId] : [userId];
    this.all.add(connection);
    for (const id of ids) this.byId.set(id, (this.byId.get(id) ?? new Set()).add(connection));
    connection.socket.once('close', () => {
      this.all.delete(connection);
      for (const id of ids) {
        const group = this.byId.get(id);
        group?.delete(connection);
        if (group?.size === 0) this.byId.delete(id);
      }
    });
  }

  countOf(id: string): number {
    return this.byId.get(id)?.size ?? 0;
  }

  of(ids: string[]): Set<Connection> {
    return new Set(ids.flatMap((id) => [...(this.byId.get(id) ?? [])]));
  }

  async closeAll(code: number, reason: string): Promise<void> {
    await Promise.all([...this.all].map((connection) => connection.close(code, reason)));
  }
}
