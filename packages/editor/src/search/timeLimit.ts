const LIMIT_SECONDS = 5;
/** Aborting costs the worker and the text that it holds, so work that is no longer wanted may first finish. */
const GRACE_MS = 100;

/** Runs `work` with a signal that aborts soon after `signal` does, or once a pattern has had its time. */
export async function withTimeLimit<Result>(
  signal: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  signal.throwIfAborted();
  const limited = new AbortController();
  const message = `The pattern ran for ${LIMIT_SECONDS} seconds and was stopped. Try a simpler one.`;
  let timer = setTimeout(() => limited.abort(new Error(message)), LIMIT_SECONDS * 1000);
  const abort = () => {
    clearTimeout(timer);
    timer = setTimeout(() => limited.abort(signal.reason), GRACE_MS);
  };
  signal.addEventListener('abort', abort);
  try {
    return await work(limited.signal);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}
