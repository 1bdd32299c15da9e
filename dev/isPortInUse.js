import { once } from 'node:events'
import { createServer } from 'node:net'

/** Returns whether another process is listening on TCP `port`. */
export async function isPortInUse(port) {
  const server = createServer().listen(port)
  try {
    await once(server, 'listening')
  } catch (error) {
    if (error.code === 'EADDRINUSE') return true
    throw error
  }
  await once(server.close(), 'close')
  return false
}
