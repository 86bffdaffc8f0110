/** Runs tasks with the same key one after another, and tasks with different keys concurrently. */
export class TaskQueues {
  private readonly queues = new Map<string, { lastTask: Promise<void>; taskCount: number }>();

  constructor(private readonly handleError: (error: unknown) => void) {}

  addTask(key: string, task: () => Promise<void>): void {
    const queue = this.queues.get(key) ?? { lastTask: Promise.resolve(), taskCount: 0 };
    this.queues.set(key, queue);
    queue.taskCount++;
    queue.lastTask = queue.lastTask
      .then(task)
      .catch(this.handleError)
      .finally(() => {
        queue.taskCount--;
        if (queue.taskCount === 0) this.queues.delete(key);
      });
  }

  countTasks(key: string): number {
    return this.queues.get(key)?.taskCount ?? 0;
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all([...this.queues.values()].map((queue) => queue.lastTask));
  }
}
