export async function registerHealthRoute(server) {
  server.get('/health', { logLevel: 'silent' }, async () => ({ status: 'ok' }))
}
