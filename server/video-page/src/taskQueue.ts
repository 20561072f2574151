/** Runs asynchronous tasks one at a time, in order. After close(), tasks and errors are dropped. */
export class TaskQueue {
  private tail = Promise.resolve();
  private isClosed = false;

  constructor(private readonly onError: (error: unknown) => void) {}

  enqueue(task: () => Promise<void> | void): void {
    this.tail = this.tail
      .then(() => (this.isClosed ? undefined : task()))
      .catch((error: unknown) => {
        if (!this.isClosed) this.onError(error);
      });
  }

  close(): void {
    this.isClosed = true;
  }
}
