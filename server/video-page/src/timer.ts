/** A timeout with at most one pending call. */
export class Timer {
  private timeoutId: number | undefined;

  constructor(private readonly onTimeout: () => void) {}

  restart(delayMs: number): void {
    this.cancel();
    this.timeoutId = window.setTimeout(this.onTimeout, delayMs);
  }

  cancel(): void {
    window.clearTimeout(this.timeoutId);
  }
}
