import pg from 'pg';

/** Marks a query whose best plan depends on its values. */
export const planEachTime = '/* plan each time */';

// A list of ids makes a new text for each length, and the server keeps every one that has a name.
const maxNamedValues = 64;
const maxNames = 2000;
const names = new Map<string, string>();

function nameFor(text: string, values: unknown[]): string | undefined {
  const known = names.get(text);
  if (known || names.size === maxNames) return known;
  // Several statements in one text cannot be given a name.
  if (/;\s*\S/.test(text) || values.length > maxNamedValues || text.includes(planEachTime)) return;
  names.set(text, `statement_${names.size}`);
  return names.get(text);
}

/**
 * Names each query by its text, so that PostgreSQL parses and plans it once. Queries that are
 * made together go out in one packet, and still run one after another.
 */
export class PipelinedClient extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super({ ...config, pipeline: true });
  }

  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- It stands for seven overloads.
  override query(query: any, values?: any, callback?: any): any {
    const { stream } = this.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    const named = query.text &&
      Array.isArray(values) && { ...query, name: nameFor(query.text, values) };
    return super.query(named || query, values, callback);
  }
}
