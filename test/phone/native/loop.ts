/** React's priorities, of which the lowest number runs first. Native code's own tasks are `NOW`. */
export const NOW = 1;
export const FRAME_MS = 16;

interface Task {
  run: () => void;
  at: number;
  priority: number;
  /** It is one of the app's timers, which a phone stops while the app is out of sight. */
  timer: boolean;
}

/** A gap this long between tasks is rest. It is longer than a guard, and shorter than a toast. */
const REST_MS = 600;
const LONGEST_RUN_MS = 120_000;

/**
 * The app's tasks, on a clock that moves only from one task to the next. So a run is the same on
 * any machine, and waiting costs nothing.
 */
export class Loop {
  /** Milliseconds since the app started. */
  now = 0;
  timersStopped = false;
  private tasks: Task[] = [];

  constructor(
    /** Resolves once the engine has run every promise's callbacks. */
    private readonly microtasks: () => Promise<void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Gives a function that cancels the task. */
  add(run: () => void, { delay = 0, priority = NOW, timer = false } = {}) {
    const task = { run, at: this.now + delay, priority, timer };
    this.tasks.push(task);
    return () => this.remove(task);
  }

  private remove(task: Task) {
    const at = this.tasks.indexOf(task);
    if (at >= 0) this.tasks.splice(at, 1);
  }

  private next(): Task | undefined {
    const due = (task: Task) => Math.max(task.at, this.now);
    let first: Task | undefined;
    for (const task of this.tasks) {
      if (task.timer && this.timersStopped) continue;
      if (!first || (due(task) - due(first) || task.priority - first.priority) < 0) first = task;
    }
    return first;
  }

  private async runWhile(wanted: (task: Task) => boolean) {
    await this.microtasks();
    for (let task = this.next(); task && wanted(task); task = this.next()) {
      this.remove(task);
      this.now = Math.max(this.now, task.at);
      try {
        task.run();
      } catch (error) {
        this.onError(error);
      }
      await this.microtasks();
    }
  }

  async advance(ms: number) {
    const end = this.now + ms;
    await this.runWhile(task => task.at <= end);
    this.now = end;
  }

  /** Runs until nothing is left but timers that are some way off. */
  async settle() {
    const limit = this.now + LONGEST_RUN_MS;
    await this.runWhile(task => {
      if (this.now > limit) throw new Error('The app never comes to rest');
      return task.at - this.now < REST_MS;
    });
  }
}
