import pg from 'pg';
import pgUtils from 'pg/lib/utils.js';

export type ColumnReader = (text: string) => unknown;
export type Callback = (error: Error | null, result: Partial<pg.QueryResult>) => void;

/**
 * Runs a statement that its connection has prepared and described before. The driver's own query
 * has the columns described anew each time, which for a few wide rows costs more than the rows.
 * The driver calls these methods, as it does for pg-cursor.
 */
export class RepeatedQuery extends pg.Query {
  private readonly parameters: string[];
  private readonly texts: (string | null)[][] = [];

  constructor(
    private readonly statement: string,
    private readonly readers: ColumnReader[],
    values: unknown[],
    private readonly callback: Callback,
  ) {
    super('');
    this.parameters = values.map((value) => pgUtils.prepareValue(value));
  }

  override submit = (connection: pg.Connection): void => {
    connection.bind({ statement: this.statement, values: this.parameters }, true);
    connection.execute({}, true);
    connection.sync();
  };

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    this.texts.push(fields);
  }

  handleCommandComplete(): void {}

  handleReadyForQuery(): void {
    const rows = this.texts.map((texts) =>
      this.readers.map((read, at) => (texts[at] === null ? null : read(texts[at] as string))),
    );
    this.callback(null, { rows });
  }
}
