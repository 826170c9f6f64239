import pg from 'pg';
import { RepeatedQuery, type Callback, type ColumnReader } from './repeatedQuery';

/** Marks a query whose best plan depends on its values. */
export const planEachTime = '/* plan each time */';

// A list of ids makes a new text for each length, and a connection keeps every one that has a name.
const maxNamedValues = 64;
const maxNames = 1000;

/** Drizzle asks for rows as arrays whenever it reads them itself. */
type Query = pg.QueryConfig & { rowMode?: 'array' };

interface Named {
  name: string;
  /** Known once it has run. */
  readers?: ColumnReader[];
}

/**
 * Names each query by its text, so that PostgreSQL parses and plans it once. Queries that are
 * made together go out in one packet, and still run one after another.
 */
export class PipelinedClient extends pg.Client {
  private readonly named = new Map<string, Named>();

  constructor(config?: pg.ClientConfig) {
    super({ ...config, pipeline: true });
  }

  private nameFor(text: string, values: unknown[]): Named | undefined {
    const { named } = this;
    const known = named.get(text);
    if (known || named.size === maxNames) return known;
    // Several statements in one text cannot be given a name.
    if (/;\s*\S/.test(text) || values.length > maxNamedValues || text.includes(planEachTime))
      return;
    return named.set(text, { name: `statement_${named.size}` }).get(text);
  }

  private runNamed(named: Named, query: Query, values: unknown[], callback: Callback): void {
    const { name, readers } = named;
    if (readers && query.rowMode)
      return void super.query(new RepeatedQuery(name, readers, values, callback));
    // The driver copies a query's own properties, slowly, and shares its prototype's.
    super.query(Object.create({ ...query, name }), values, (error, result) => {
      if (!error && query.rowMode) {
        const types = query.types ?? pg.types;
        named.readers = result.fields.map(({ dataTypeID }) => types.getTypeParser(dataTypeID));
      }
      callback(error, result);
    });
  }

  // oxlint-disable-next-line typescript/no-explicit-any -- It stands for seven overloads.
  override query(query: any, values?: any, callback?: any): any {
    const { stream } = this.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    const named = query.text && Array.isArray(values) && this.nameFor(query.text, values);
    if (!named) return super.query(query, values, callback);
    if (callback) return this.runNamed(named, query, values, callback);
    return new Promise((resolve, reject) =>
      this.runNamed(named, query, values, (error, result) =>
        error ? reject(error) : resolve(result),
      ),
    );
  }
}
