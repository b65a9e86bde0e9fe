import {
  arrivedFresh,
  EDIT_WINDOW_MS,
  judgePosition,
  MAX_FIX_AGE_MS,
  type Fence,
  type Reading,
} from '@progress/domain';
import type { JudgedFix, PassedFix, TimedReading } from '@/types/position';
import { startStopwatch, type Stopwatch } from './stopwatch';

interface Aging<Fix> {
  fix: Fix;
  ageMs: Stopwatch;
}

/** What the fixes received so far allow. */
export class FixHistory {
  private previousTimestampMs: number | null = null;
  private newest: Aging<JudgedFix> | null = null;
  private lastPass: Aging<PassedFix> | null = null;
  /** Set by a fix that came after the last passing one. */
  contradiction: 'outside' | 'mocked' | null = null;

  constructor(public fence: Fence) {}

  /** Returns false for a stale reading, which changes nothing. */
  add({ timestampMs, ...reading }: TimedReading): boolean {
    const previous = this.previousTimestampMs;
    const fresh = arrivedFresh(timestampMs, Date.now(), previous);
    if (fresh || previous === null) this.previousTimestampMs = timestampMs;
    if (!fresh) return false;

    const isLive = previous !== null && timestampMs > previous;
    this.judge(reading, startStopwatch(isLive ? 0 : Math.max(Date.now() - timestampMs, 0)));
    return true;
  }

  /** Judges the fixes that still count again, so that someone indoors keeps their time if they are still inside. */
  moveFence(fence: Fence): void {
    const counting = [this.contradiction ? null : this.lastPass, this.newest];
    this.fence = fence;
    this.lastPass = null;
    for (const earlier of counting) if (earlier) this.judge(earlier.fix, earlier.ageMs);
  }

  private judge(reading: Reading, ageMs: Stopwatch): void {
    const fix = { ...reading, ...judgePosition(this.fence, reading) };
    this.newest = { fix, ageMs };
    if (fix.verdict === 'pass' && fix.accuracyM !== null) {
      const { lat, lng, accuracyM, distanceM } = fix;
      this.lastPass = { fix: { lat, lng, accuracyM, distanceM }, ageMs };
      this.contradiction = null;
    } else if (fix.verdict === 'mocked') this.contradiction = 'mocked';
    else if (fix.showsOutside) this.contradiction = 'outside';
  }

  /** After a pause the provider may hand over a cached fix that is later than the last one seen. */
  forgetSequence(): void {
    this.previousTimestampMs = null;
  }

  get newestFix(): JudgedFix | null {
    return this.newest?.fix ?? null;
  }

  /** The newest fix, while it is still young enough to say where the phone is now. */
  get currentFix(): JudgedFix | null {
    return this.newest && this.newest.ageMs() <= MAX_FIX_AGE_MS ? this.newest.fix : null;
  }

  /** What starting a session or attaching a photo needs. */
  get currentPass(): PassedFix | null {
    return this.currentFix?.verdict === 'pass' ? this.editingPass : null;
  }

  /** What editing a value needs. */
  get editingPass(): PassedFix | null {
    const { lastPass, contradiction } = this;
    return lastPass && !contradiction && lastPass.ageMs() < EDIT_WINDOW_MS ? lastPass.fix : null;
  }
}
