/** Lets touches and rendering run between synchronous file operations. */

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
