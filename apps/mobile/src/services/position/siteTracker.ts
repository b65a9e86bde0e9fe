import { FIX_WAIT_MS, type Fence } from '@progress/domain';
import type { Obstacle, PassedFix, PositionSource, SiteStatus, TimedReading } from '@/types/position';
import { FixHistory } from './fixHistory';
import { startStopwatch, type Stopwatch } from './stopwatch';

/** How long the watch may be silent before a fix is asked for. */
const SILENCE_MS = 5_000;

interface TrackerDevice {
  source: PositionSource;
  isRooted: () => Promise<boolean>;
}

/** Watches the position against one fence, and keeps the watch alive through silence, refusals and pauses. */
export class SiteTracker {
  private readonly history: FixHistory;
  private readonly listeners = new Set<() => void>();
  private started = false;
  private stopped = false;
  private obstacle: Obstacle | null = null;
  private endWatch: (() => void) | null = null;
  private silenceTimer: ReturnType<typeof setTimeout> | undefined;
  private unansweredMs: Stopwatch | null = null;

  constructor(
    fence: Fence,
    private readonly device: TrackerDevice,
  ) {
    this.history = new FixHistory(fence);
  }

  get status(): SiteStatus {
    const { started, obstacle, history } = this;
    const lock = this.editingPass ? null : (obstacle ?? history.contradiction ?? 'noFix');
    return { started, obstacle, fix: history.newestFix, lock };
  }

  get fence(): Fence {
    return this.history.fence;
  }

  get currentFix() {
    return this.history.currentFix;
  }

  get contradiction() {
    return this.history.contradiction;
  }

  get currentPass(): PassedFix | null {
    return this.obstacle ? null : this.history.currentPass;
  }

  get editingPass(): PassedFix | null {
    return this.history.editingPass;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  moveFence(fence: Fence): void {
    this.history.moveFence(fence);
    this.notify();
  }

  /** Starts the watch, or starts it anew after a pause or at the user's wish. */
  async restart({ mayAsk }: { mayAsk: boolean }): Promise<void> {
    this.dropWatch();
    this.unansweredMs = null;
    this.history.forgetSequence();
    this.notify();
    await this.checkAccess(mayAsk);
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.silenceTimer);
    this.dropWatch();
  }

  /** Asks for one fix beside the watch. A request that hangs is given up after the usual wait. */
  requestFix(): void {
    if (!this.endWatch || (this.unansweredMs && this.unansweredMs() < FIX_WAIT_MS)) return;
    this.unansweredMs = startStopwatch();
    void this.device.source
      .readOnce()
      .then(this.receive, () => undefined)
      .finally(() => (this.unansweredMs = null));
  }

  private async checkAccess(mayAsk: boolean): Promise<void> {
    const { source, isRooted } = this.device;
    const access = (await isRooted()) ? 'rooted' : await source.access(mayAsk).catch(() => 'off' as const);
    if (this.stopped) return;
    this.started = true;
    this.obstacle = access === 'granted' ? null : access;
    if (this.obstacle) this.dropWatch();
    else this.endWatch ??= source.watch(this.receive, () => this.dropWatch());
    this.awaitSilence();
    this.notify();
  }

  private readonly receive = (reading: TimedReading): void => {
    if (this.stopped || !this.history.add(reading)) return;
    this.awaitSilence();
    this.notify();
  };

  /** Silence may mean standing still, a failed watch, or location turned off or on: each is looked into. */
  private awaitSilence(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(
      () => void this.checkAccess(false).then(() => this.requestFix()),
      SILENCE_MS,
    );
  }

  private dropWatch(): void {
    this.endWatch?.();
    this.endWatch = null;
  }

  private notify(): void {
    [...this.listeners].forEach((listener) => listener());
  }
}
