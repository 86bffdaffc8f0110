// Acceptance tests use real sockets and timers, so a stalled CI machine can exceed a timeout. The
// first failure is still printed.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });
