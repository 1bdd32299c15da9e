import { APIConnectionError, OpenAI } from 'openai'
import { DAY_MS } from '../../domain/time.js'
import { HttpError } from '../HttpError.js'
import { SlidingWindowLimiter } from '../SlidingWindowLimiter.js'

/** A provider's error text can quote the API key or the prompt, so only the kind of failure is kept. */
function describeCallFailure(error) {
  if (error.status) return `Model API responded with status ${error.status}`
  if (error instanceof APIConnectionError) return 'Model API is unreachable'
  return 'Model API sent an unreadable response'
}

function getCompletionText(completion) {
  const choice = completion?.choices?.[0]
  if (choice?.message?.refusal || choice?.finish_reason === 'content_filter') {
    throw new HttpError(502, 'Model refused the request')
  }
  if (choice?.finish_reason === 'length') throw new HttpError(502, 'Model output is truncated')
  if (typeof choice?.message?.content !== 'string') throw new HttpError(502, 'Model response has no text content')
  return choice.message.content
}

/** Client for an OpenAI-compatible Chat Completions API. Every failure is an HttpError. */
export class ModelClient {
  #config
  #openai
  #dailyLimiter

  constructor(config) {
    this.#config = config
    this.#dailyLimiter = new SlidingWindowLimiter({ limit: config.maxCallsPerDay, windowMs: DAY_MS })
    // The SDK's wait between retries ignores the abort signal, and its logger prints request bodies.
    this.#openai = new OpenAI({ baseURL: config.baseUrl, apiKey: config.apiKey, maxRetries: 0, logLevel: 'off' })
  }

  /** Counts the `callCount` calls of one request against the daily limit, or throws a 429 if they do not all fit. */
  reserveCalls(callCount) {
    const { isAllowed, retryAfterSeconds } = this.#dailyLimiter.tryAcquire(callCount)
    if (!isAllowed) throw new HttpError(429, 'Daily limit of model calls reached', { retryAfterSeconds })
  }

  /** Returns the text model's output for `prompt`, which is `{ messages, responseFormat }`. */
  completeTextPrompt(prompt, signal) {
    return this.#completePrompt(this.#config.name, prompt, signal)
  }

  /** Returns the vision model's output for a `prompt` that holds an image. */
  completeImagePrompt(prompt, signal) {
    return this.#completePrompt(this.#config.visionName, prompt, signal)
  }

  async #completePrompt(model, { messages, responseFormat }, signal) {
    // Providers reject each other's optional fields, token limits included. `signal` bounds the output instead.
    const body = { model, messages, response_format: this.#config.structuredOutput ? responseFormat : undefined }
    const completion = await this.#openai.chat.completions.create(body, { signal }).catch(error => {
      throw signal.aborted ? signal.reason : new HttpError(502, describeCallFailure(error))
    })
    return getCompletionText(completion)
  }
}
