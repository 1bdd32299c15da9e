/** Lets the app render and handle touches. A resolved promise would not, because microtasks run first. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0))
}
