import pg from 'pg';

/** Marks a query whose best plan depends on its values. */
export const planEachTime = '/* plan each time */';

// A list of ids makes a new text for each length, and a connection keeps every one that has a name.
const maxNamedValues = 64;
const maxNames = 1000;

/**
 * Names each query by its text, so that PostgreSQL parses and plans it once. Queries that are
 * made together go out in one packet, and still run one after another.
 */
export class PipelinedClient extends pg.Client {
  private readonly names = new Map<string, string>();

  constructor(config?: pg.ClientConfig) {
    super({ ...config, pipeline: true });
  }

  private nameFor(text: string, values: unknown[]): string | undefined {
    const { names } = this;
    if (names.has(text) || names.size === maxNames) return names.get(text);
    // Several statements in one text cannot be given a name.
    if (/;\s*\S/.test(text) || values.length > maxNamedValues || text.includes(planEachTime))
      return;
    return names.set(text, `statement_${names.size}`).get(text);
  }

  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- It stands for seven overloads.
  override query(query: any, values?: any, callback?: any): any {
    const { stream } = this.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    const named = query.text &&
      Array.isArray(values) && { ...query, name: this.nameFor(query.text, values) };
    return super.query(named || query, values, callback);
  }
}
