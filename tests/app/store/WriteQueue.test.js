import { WriteQueue } from '../../../app/store/persistence/WriteQueue.js'
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage.js'

let storage
let writeQueue

beforeEach(() => {
  storage = createFakeStorage([['old', '0']])
  writeQueue = new WriteQueue(storage)
})

async function failOneWrite(key, value) {
  storage.shouldFailWrites = true
  writeQueue.setItem(key, value)
  await writeQueue.flushChanges()
  storage.shouldFailWrites = false
}

test('the changes of one action become one multiSet and then one multiRemove', async () => {
  const calls = []
  storage.multiSet = async entries => calls.push(['multiSet', Object.fromEntries(entries)])
  storage.multiRemove = async keys => calls.push(['multiRemove', keys])

  writeQueue.removeItem('old')
  writeQueue.setItem('a', '1')
  writeQueue.setItem('b', '2')
  await writeQueue.flushChanges()

  expect(calls).toEqual([
    ['multiSet', { a: '1', b: '2' }],
    ['multiRemove', ['old']],
  ])
})

test('a failed write sets hasFailed', async () => {
  await failOneWrite('a', '1')

  expect(writeQueue.hasFailed).toBe(true)
})

test('flushChanges retries a failed write and clears hasFailed', async () => {
  await failOneWrite('a', '1')

  await writeQueue.flushChanges()

  expect([storage.values.get('a'), writeQueue.hasFailed]).toEqual(['1', false])
})

test('the next change also writes the failed one', async () => {
  await failOneWrite('a', '1')

  writeQueue.setItem('b', '2')
  await writeQueue.flushChanges()

  expect(Object.fromEntries(storage.values)).toEqual({ old: '0', a: '1', b: '2' })
})

test('a change made during a failing write takes precedence over the failed value', async () => {
  jest.spyOn(storage, 'multiSet').mockImplementationOnce(async () => {
    writeQueue.setItem('a', 'newer')
    throw new Error('Storage is full')
  })

  writeQueue.setItem('a', 'older')
  await writeQueue.flushChanges()
  await writeQueue.flushChanges()

  expect(storage.values.get('a')).toBe('newer')
})

test('a removal is not written while the multiSet of its action fails', async () => {
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('Storage is full'))

  writeQueue.setItem('copy', '0')
  writeQueue.removeItem('old')
  await writeQueue.flushChanges()

  expect(storage.values.get('old')).toBe('0')
})
