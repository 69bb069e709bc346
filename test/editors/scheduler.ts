/** The clock of an editor model: simulated in tests, real on the dev page. */
export interface Scheduler {
  readonly time: number;
  /** Tasks with equal times run in the order of these calls. */
  scheduleTask(time: number, task: () => void): void;
}

/** One direction between two processes. Its messages never overtake each other. */
export class Channel {
  private nextDeliveryTime = 0;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly getDelayMs: () => number,
  ) {}

  sendMessage(onDelivery: () => void) {
    this.blockFor(this.getDelayMs());
    this.scheduler.scheduleTask(this.nextDeliveryTime, onDelivery);
  }

  /** Delivers no later message until `durationMs` from now. */
  blockFor(durationMs: number) {
    this.nextDeliveryTime = Math.max(
      this.nextDeliveryTime,
      this.scheduler.time + durationMs,
    );
  }
}

/** Tasks in the order of their times. */
export class TaskQueue {
  private readonly entries: { time: number; task: () => void }[] = [];

  get nextTime() {
    return this.entries[0]?.time ?? Infinity;
  }

  addTask(time: number, task: () => void) {
    const index = this.entries.findLastIndex((entry) => entry.time <= time);
    this.entries.splice(index + 1, 0, { time, task });
  }

  runNextTask() {
    this.entries.shift()?.task();
  }
}
