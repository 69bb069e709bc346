import { type Scheduler, TaskQueue } from "@test/editors/scheduler";

/** Runs an editor model's tasks on the browser's clock, each through `runTask`. */
export class RealTimeScheduler implements Scheduler {
  private readonly tasks = new TaskQueue();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly runTask: (task: () => void) => void) {}

  get time(): number {
    return performance.now();
  }

  scheduleTask(time: number, task: () => void): void {
    this.tasks.addTask(time, () => this.runTask(task));
    queueMicrotask(() => this.runDueTasks());
  }

  runDueTasks(): void {
    const { tasks } = this;
    while (tasks.nextTime <= this.time) tasks.runNextTask();
    clearTimeout(this.timer);
    if (tasks.nextTime === Infinity) return;
    const delayMs = Math.ceil(tasks.nextTime - this.time);
    this.timer = setTimeout(() => this.runDueTasks(), delayMs);
  }
}
