import { Queue } from '@tabbed/core';
import { migrations } from './schema';

type Value = string | number | null;
export type Statement = [sql: string, values: Value[]];

/** The part of expo-sqlite's database that the app uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: Value[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: Value[]): Promise<Row[]>;
}

/** SQLite behind one queue: there is one connection, so a stray call would join another's transaction. */
export class Database {
  private readonly queue = new Queue();
  private connection: Connection | null = null;

  constructor(private readonly open: () => Promise<Connection>) {}

  read<Row>(sql: string, values: Value[] = []): Promise<Row[]> {
    return this.queue.run(async () => (await this.connect()).getAllAsync<Row>(sql, values));
  }

  /** Stores all of the statements or none. */
  write(statements: Statement[]): Promise<void> {
    return this.queue.run(async () => {
      const connection = await this.connect();
      await inTransaction(connection, async () => {
        for (const [sql, values] of statements) await connection.runAsync(sql, values);
      });
    });
  }

  private async connect(): Promise<Connection> {
    return (this.connection ??= await migrate(await this.open()));
  }
}

async function migrate(connection: Connection): Promise<Connection> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new Error('A newer version of Tabbed stored them. Update the app.');
  if (version < migrations.length) {
    const steps = [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`];
    await inTransaction(connection, () => connection.execAsync(steps.join(';')));
  }
  return connection;
}

/** expo-sqlite's own helper hides a full disk behind the error of its ROLLBACK, which SQLite has already done. */
async function inTransaction(connection: Connection, work: () => Promise<void>): Promise<void> {
  try {
    await connection.execAsync('BEGIN');
    await work();
    await connection.execAsync('COMMIT');
  } catch (error) {
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
