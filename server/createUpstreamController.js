import { HttpError } from './HttpError.js'

const CLIENT_CLOSED_REQUEST_STATUS = 499

/**
 * Returns an AbortController for the model calls of one request. It aborts, with an HttpError as the reason, after
 * `timeoutMs` or when the client disconnects.
 *
 * @param response The raw `http.ServerResponse`. The request's own `close` event also fires during a normal POST.
 */
export function createUpstreamController(response, timeoutMs) {
  const controller = new AbortController()
  const timer = setTimeout(() => {
    controller.abort(new HttpError(504, `Model API did not respond within ${timeoutMs} ms`))
  }, timeoutMs)

  const handleClose = () => {
    clearTimeout(timer)
    if (!response.writableFinished) controller.abort(new HttpError(CLIENT_CLOSED_REQUEST_STATUS, 'Client disconnected'))
  }
  if (response.destroyed) handleClose()
  else response.once('close', handleClose)

  return controller
}
