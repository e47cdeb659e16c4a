export const DEV_SERVER_COMMAND = 'cargo run --manifest-path server/Cargo.toml --example dev-server';

export function getReadinessUrl(apiUrl: string): string {
  return `${apiUrl}/health/ready`;
}

/** Each test server has its own database. Servers that share one take each other's mail jobs. */
export function createTestServerEnvironment(apiUrl: string): Record<string, string> {
  const { port } = new URL(apiUrl);
  return { BIND_ADDRESS: `127.0.0.1:${port}`, DATABASE_NAME: `etappe_e2e_${port}` };
}
