/** Counts React's commits through the hook that React DevTools uses. Call it before the page loads. */
export async function installCommitCounter(page) {
  await page.addInitScript(() => {
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => (globalThis.reactCommitCount = (globalThis.reactCommitCount ?? 0) + 1),
    }
  })
}

export async function readCommitCount(page) {
  const commitCount = await page.evaluate(() => globalThis.reactCommitCount)
  if (!commitCount) throw new Error('React reported no commit. installCommitCounter must run before the page loads')
  return commitCount
}
