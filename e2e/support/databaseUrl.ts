/** Returns the address of `databaseName` on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(String(process.env.DATABASE_URL ?? 'postgresql:///repless'));
  url.pathname = `/${databaseName}`;
  return url.href;
}
