const LIMIT_SECONDS = 5;

/** Runs `work` with a signal that aborts when `signal` does, or once a pattern has had its time. */
export async function withTimeLimit<Result>(
  signal: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  signal.throwIfAborted();
  const limited = new AbortController();
  const abort = () => limited.abort(signal.reason);
  const message = `The pattern ran for ${LIMIT_SECONDS} seconds and was stopped. Try a simpler one.`;
  const timer = setTimeout(() => limited.abort(new Error(message)), LIMIT_SECONDS * 1000);
  signal.addEventListener('abort', abort);
  try {
    return await work(limited.signal);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}
