import initSqlJs from "sql.js";

/** In-memory SQLite behind the expo-sqlite methods that the app uses. */
export class MemoryConnection {
  /** Every statement run so far. */
  statements = [];

  #database;
  #shouldFail = () => false;

  static async open() {
    const { Database } = await initSqlJs();
    return new MemoryConnection(new Database());
  }

  constructor(database) {
    this.#database = database;
  }

  /** Makes the statement that is `offset` statements from now throw, once. */
  failStatementAt(offset) {
    const failingIndex = this.statements.length + offset;
    this.#shouldFail = (sql, index) => index === failingIndex;
  }

  /** Makes every statement that matches `pattern` throw, until `stopFailing`. */
  failStatementsMatching(pattern) {
    this.#shouldFail = (sql) => pattern.test(sql);
  }

  stopFailing() {
    this.#shouldFail = () => false;
  }

  /** Runs `sql` for a test's own purposes: it is neither logged nor failed. */
  selectRows(sql, parameters = []) {
    const statement = this.#database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  countRows(tableName) {
    return this.selectRows(`SELECT count(*) AS row_count FROM ${tableName}`)[0]
      .row_count;
  }

  /** The rows of every table, by table name. */
  dumpTables() {
    const tables = this.selectRows(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    return Object.fromEntries(
      tables.map(({ name }) => [
        name,
        this.selectRows(`SELECT * FROM ${name}`),
      ]),
    );
  }

  exportFile() {
    return this.#database.export();
  }

  #logStatement(sql) {
    const index = this.statements.push(sql) - 1;
    if (this.#shouldFail(sql, index)) {
      throw new Error(`Injected failure of statement: ${sql}`);
    }
  }

  async execAsync(sql) {
    this.#logStatement(sql);
    this.#database.exec(sql);
  }

  async getAllAsync(sql, parameters) {
    this.#logStatement(sql);
    return this.selectRows(sql, parameters);
  }

  async getFirstAsync(sql, parameters) {
    return (await this.getAllAsync(sql, parameters))[0] ?? null;
  }

  async runAsync(sql, parameters) {
    await this.getAllAsync(sql, parameters);
    return this.selectRows("SELECT last_insert_rowid() AS lastInsertRowId")[0];
  }

  /** Issues the same statements as expo-sqlite, so overlapping calls fail as they do there. */
  async withTransactionAsync(task) {
    try {
      await this.execAsync("BEGIN");
      await task();
      await this.execAsync("COMMIT");
    } catch (error) {
      await this.execAsync("ROLLBACK");
      throw error;
    }
  }
}
