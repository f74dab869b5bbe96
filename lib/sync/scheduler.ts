const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Runs a task on request, never twice at once, and retries a failure with exponential backoff. */
export class RetryScheduler {
  private currentRun: Promise<void> = Promise.resolve();
  private nextRun?: Promise<void>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly task: () => Promise<void>) {}

  /** Resolves or rejects with a run that starts after this call. */
  runTask(): Promise<void> {
    this.nextRun ??= this.currentRun.then(() => {
      this.nextRun = undefined;
      const run = this.attemptTask();
      this.currentRun = run.catch(() => undefined);
      return run;
    });
    return this.nextRun;
  }

  requestRun(): void {
    this.runTask().catch(() => undefined);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async attemptTask(): Promise<void> {
    clearTimeout(this.retryTimer);
    if (this.isStopped) return;
    try {
      await this.task();
      this.failureCount = 0;
    } catch (error) {
      const delayMs = Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** this.failureCount++,
        MAX_RETRY_DELAY_MS
      );
      // Jitter keeps phones from returning together after an outage.
      const jitteredDelayMs = delayMs * (0.5 + Math.random() / 2);
      if (!this.isStopped)
        this.retryTimer = setTimeout(() => this.requestRun(), jitteredDelayMs);
      throw error;
    }
  }
}
