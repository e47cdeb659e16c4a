export const DEV_SERVER_COMMAND = 'cargo run --manifest-path server/Cargo.toml --example dev-server';

export function getReadinessUrl(apiUrl: string): string {
  return `${apiUrl}/health/ready`;
}

/** Returns the environment of a dev server at `apiUrl` that keeps its accounts out of the dev database. */
export function createTestServerEnvironment(apiUrl: string): Record<string, string> {
  return { BIND_ADDRESS: `127.0.0.1:${new URL(apiUrl).port}`, DATABASE_NAME: 'etappe_e2e' };
}
