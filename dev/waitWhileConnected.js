/** Resolves after `delayMs`, or as soon as the client of the Fastify `reply` disconnects. */
export function waitWhileConnected(reply, delayMs) {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, delayMs)
    reply.raw.once('close', () => {
      clearTimeout(timer)
      resolve()
    })
  })
}
