/** Resolves in a later macrotask, so that React can commit and touches are handled during long work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
