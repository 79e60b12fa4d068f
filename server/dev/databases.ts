import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { ConfigError } from '../src/config.js';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runOnMaintenanceDatabase(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 20_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const { username, host } = new URL(databaseUrl);
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${username}@${host} (${String(error)}); start it, or set DATABASE_URL in the environment or server/.env.`,
    );
  }
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

/** Returns the URL of a randomly named database on the same server. */
export function generateDatabaseUrl(
  databaseUrl: string,
  prefix: string,
): string {
  return replaceDatabaseName(
    databaseUrl,
    `${prefix}_${randomBytes(6).toString('hex')}`,
  );
}

export function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  return runOnMaintenanceDatabase(databaseUrl, async client => {
    const { rowCount } = await client.query(
      'SELECT 1 FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(templateName)}`,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, client =>
    client.query(
      `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
    ),
  );
}
