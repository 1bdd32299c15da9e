import { HttpError } from './HttpError.js'

const getStackFrames = error => error.stack?.match(/(?<=^ {4}at ).+/gm) ?? []

/** Fastify error handler. Replies with `{ message }` and logs server-side failures. */
export function handleError(error, request, reply) {
  const route = request.routeOptions.url

  if (error instanceof HttpError) {
    if (error.statusCode >= 500) request.log.error({ route }, error.message)
    if (error.retryAfterSeconds) reply.header('retry-after', error.retryAfterSeconds)
    return reply.code(error.statusCode).send({ message: error.message })
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message })
  }

  // The message of an unexpected error can quote user input, so only its type and origin are logged.
  request.log.error(
    { route, errorName: error.name, code: error.code, stack: getStackFrames(error) },
    'Unexpected error',
  )
  return reply.code(500).send({ message: 'Internal server error' })
}
