import { randomUUID } from 'node:crypto'
import Fastify from 'fastify'
import { MAX_PHOTO_UPLOAD_BYTES, RECIPE_REQUEST_TIMEOUT_MS } from '../domain/limits.js'
import { selectSampleRecipes } from './selectSampleRecipes.js'
import { loadStubOptions, modelModeSchema } from './stubOptions.js'
import { waitWhileConnected } from './waitWhileConnected.js'

const DEFAULT_STANDALONE_PORT = 4010
const SLOW_MODE_DELAY_MS = RECIPE_REQUEST_TIMEOUT_MS + 5000
const CHARACTERS_PER_TOKEN = 4
const PHOTO_INGREDIENTS = ['egg', 'tomato', 'spinach', 'garlic', 'lemon', 'butter', 'flour']

/** A load test opens more connections at once than Node's default backlog of 511 holds. */
const CONNECTION_BACKLOG = 4096

const estimateTokenCount = text => Math.ceil(text.length / CHARACTERS_PER_TOKEN)

function createOutput(messages, mode) {
  const { content } = messages.findLast(message => message.role === 'user')
  if (Array.isArray(content) && content.some(part => part.type === 'image_url')) {
    return { ingredients: mode === 'unrecognized' ? [] : PHOTO_INGREDIENTS }
  }
  return { recipes: selectSampleRecipes(JSON.parse(content), { includePeanuts: mode === 'peanuts' }) }
}

function createCompletion(body, mode) {
  const json = JSON.stringify(createOutput(body.messages, mode))
  const content = mode === 'malformed' ? json.slice(0, json.length / 2) : json
  const promptTokenCount = estimateTokenCount(JSON.stringify(body))
  const completionTokenCount = estimateTokenCount(content)
  return {
    id: `chatcmpl-${randomUUID()}`,
    object: 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model: body.model,
    choices: [{ index: 0, message: { role: 'assistant', content, refusal: null }, finish_reason: 'stop' }],
    usage: {
      prompt_tokens: promptTokenCount,
      completion_tokens: completionTokenCount,
      total_tokens: promptTokenCount + completionTokenCount,
    },
  }
}

/**
 * Starts a Chat Completions server on loopback that answers the backend's prompts with sample data.
 *
 * @param options.mode One of `modelModeSchema`. See docs/development-backend.md.
 * @param options.tokensPerSecond With `firstTokenMs`, delays each response as a model of that speed would.
 * @returns `url` is the value for MODEL_BASE_URL. `requests` gains `{ body, usage, delayMs, isAborted }` per call.
 */
export async function startStubModelServer({ port = 0, mode, tokensPerSecond = Infinity, firstTokenMs = 0 } = {}) {
  let currentMode = modelModeSchema.parse(mode)
  const requests = []
  const server = Fastify({ bodyLimit: 2 * MAX_PHOTO_UPLOAD_BYTES, forceCloseConnections: true })

  server.post('/v1/chat/completions', async ({ body }, reply) => {
    const record = { body, usage: null, delayMs: 0, isAborted: false }
    requests.push(record)
    if (currentMode === 'error') {
      return reply.code(500).send({ error: { type: 'server_error', message: 'The stub model is in error mode' } })
    }

    const completion = createCompletion(body, currentMode)
    const pacedDelayMs = firstTokenMs + (1000 * completion.usage.completion_tokens) / tokensPerSecond
    record.usage = completion.usage
    record.delayMs = currentMode === 'slow' ? SLOW_MODE_DELAY_MS : pacedDelayMs
    await waitWhileConnected(reply, record.delayMs)
    record.isAborted = reply.raw.destroyed
    return completion
  })

  const origin = await server.listen({ host: '127.0.0.1', port, backlog: CONNECTION_BACKLOG })
  return {
    url: `${origin}/v1`,
    requests,
    setMode(nextMode) {
      currentMode = modelModeSchema.parse(nextMode)
    },
    close: () => server.close(),
  }
}

async function runStandalone() {
  const port = Number(process.env.PORT || DEFAULT_STANDALONE_PORT)
  const { url } = await startStubModelServer({ port, ...loadStubOptions(process.env).model })
  console.log(`Stub model listening at ${url}`)
}

// Jest loads this module as CommonJS, which has neither `import.meta` nor top-level await.
if (process.argv[1]?.endsWith('stubModelServer.js')) {
  runStandalone().catch(error => {
    console.error(error.message)
    process.exitCode = 1
  })
}
