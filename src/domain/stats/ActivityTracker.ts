import { splitAtMidnight, type DatedInterval } from '../localDate';
import { clampNumber } from '../numbers';
import type { RecordFields } from '../records';
import type { ReadingMode, ReadingSessionRecord } from './records';

export const SAVE_INTERVAL_MS = 5000;
const IDLE_TIMEOUT_MS = 3 * 60_000;
/** How long a page must be on screen to count as read. */
const PAGE_DWELL_MS = 5000;
/** A shorter pause continues the session, so that pausing often does not multiply records. */
const MAX_SESSION_GAP_MS = 60_000;
/** Words arrive many times a second; the clock and the date are read at most this often. */
const MIN_ACCRUAL_INTERVAL_MS = 1000;
/** 1,000 words a minute. Text that scrolls past faster than this was not read. */
const MIN_MS_PER_WORD = 60;

export type SessionFields = RecordFields<ReadingSessionRecord>;

/** How a screen or a player reports reading. Every call counts as an interaction, and none has an effect after `stop`. */
export interface Activity {
  /** Words read outside the page view: flashed, spoken, or scrolled past in the text view. */
  addWords(wordCount: number): void;
  /** The page now in the page view, or null on leaving that view. Repeat it when the page's word count becomes known. */
  showPage(page: number | null, wordCount?: number): void;
  noteInteraction(): void;
  stop(): void;
}

interface TrackerDependencies {
  clock: { getTime(): number; getMonotonicTime(): number; getTimeZone(): string };
  createId(): string;
  saveSession(session: SessionFields): void;
}

interface ActivityState {
  documentId: string;
  mode: ReadingMode;
  /** Monotonic time. */
  lastInteractionAt: number;
  pendingWords: number;
  shownPage: { page: number; wordCount: number; shownMs: number } | null;
}

interface OpenSession extends Omit<SessionFields, 'seconds' | 'pages'> {
  activeMs: number;
  wordCountByPage: Map<number, number>;
}

/** Turns activity into reading sessions. Each instant goes to one activity, so overlapping modes count once. */
export class ActivityTracker {
  private activities: ActivityState[] = [];
  private session: OpenSession | null = null;
  private hasUnsavedChanges = false;
  private isForeground = true;
  private accruedAt = 0;
  private savedAt = 0;

  constructor(private readonly dependencies: TrackerDependencies) {}

  get hasActivities(): boolean {
    return this.activities.length > 0;
  }

  startActivity(documentId: string, mode: ReadingMode): Activity {
    this.flushSession();
    const state: ActivityState = {
      documentId,
      mode,
      lastInteractionAt: this.accruedAt,
      pendingWords: 0,
      shownPage: null,
    };
    this.activities.push(state);
    return {
      addWords: (wordCount) => {
        this.noteInteraction(state);
        if (state === this.findCountedActivity()) state.pendingWords += Math.max(0, wordCount);
      },
      showPage: (page, wordCount = 0) => {
        this.accrueTime();
        this.noteInteraction(state);
        const shownMs = state.shownPage?.page === page ? state.shownPage.shownMs : 0;
        state.shownPage = page === null ? null : { page, wordCount, shownMs };
      },
      noteInteraction: () => this.noteInteraction(state),
      stop: () => {
        this.flushSession();
        this.activities = this.activities.filter((activity) => activity !== state);
      },
    };
  }

  /** In the background only listening counts. Returning to the app is an interaction. */
  setForeground(isForeground: boolean): void {
    this.flushSession();
    this.isForeground = isForeground;
    if (isForeground) for (const activity of this.activities) activity.lastInteractionAt = this.accruedAt;
  }

  /** Counts the time up to now and saves it. */
  flushSession(): void {
    this.accrueTime();
    this.saveSession();
  }

  /** Saves from here as well as from a timer, because timers stop in the Android background. */
  private noteInteraction(state: ActivityState): void {
    const now = this.dependencies.clock.getMonotonicTime();
    if (now - this.accruedAt >= MIN_ACCRUAL_INTERVAL_MS) this.accrueTime();
    if (now - this.savedAt >= SAVE_INTERVAL_MS) this.saveSession();
    state.lastInteractionAt = now;
  }

  /** Playback takes precedence over the page that is open beneath it. */
  private findCountedActivity(): ActivityState | undefined {
    const candidates = this.activities.filter(({ mode }) => this.isForeground || mode === 'listen').reverse();
    return candidates.find(({ mode }) => mode !== 'pdf') ?? candidates[0];
  }

  private accrueTime(): void {
    const { clock } = this.dependencies;
    const previousAccruedAt = this.accruedAt;
    this.accruedAt = Math.round(clock.getMonotonicTime());
    const activity = this.findCountedActivity();
    if (!activity) return;
    const elapsedMs = this.accruedAt - previousAccruedAt;
    const activeMs = clampNumber(
      Math.round(activity.lastInteractionAt) + IDLE_TIMEOUT_MS - previousAccruedAt,
      0,
      elapsedMs,
    );
    if (activeMs === 0 && activity.pendingWords === 0) return;
    const startTime = Math.max(0, clock.getTime() - elapsedMs);
    for (const interval of splitAtMidnight(startTime, startTime + activeMs, clock.getTimeZone())) {
      this.addInterval(activity, interval);
    }
  }

  private addInterval(activity: ActivityState, interval: DatedInterval): void {
    const session = this.openSession(activity, interval);
    const durationMs = interval.endTime - interval.startTime;
    session.activeMs += durationMs;
    session.endedAt = Math.max(session.endedAt, interval.endTime);
    session.words += activity.pendingWords;
    activity.pendingWords = 0;
    if (activity.mode === 'pdf')
      session.words = Math.min(session.words, Math.floor(session.activeMs / MIN_MS_PER_WORD));
    const { shownPage } = activity;
    if (shownPage) {
      shownPage.shownMs += durationMs;
      if (shownPage.shownMs >= PAGE_DWELL_MS) session.wordCountByPage.set(shownPage.page, shownPage.wordCount);
    }
    this.hasUnsavedChanges = true;
  }

  private openSession({ documentId, mode }: ActivityState, { date, startTime }: DatedInterval): OpenSession {
    const { session } = this;
    const isContinued =
      session?.documentId === documentId &&
      session.mode === mode &&
      session.date === date &&
      Math.abs(startTime - session.endedAt) <= MAX_SESSION_GAP_MS;
    if (isContinued) return session;
    this.saveSession();
    this.session = {
      id: `${date}_${this.dependencies.createId()}`,
      documentId,
      mode,
      date,
      startedAt: startTime,
      endedAt: startTime,
      words: 0,
      activeMs: 0,
      wordCountByPage: new Map(),
    };
    return this.session;
  }

  private saveSession(): void {
    this.savedAt = this.accruedAt;
    if (!this.session || !this.hasUnsavedChanges) return;
    const { activeMs, wordCountByPage, ...fields } = this.session;
    const seconds = Math.round(activeMs / 1000);
    if (seconds === 0) return;
    this.hasUnsavedChanges = false;
    const pages = [...wordCountByPage].map(([page, wordCount]) => ({ page, wordCount }));
    this.dependencies.saveSession({ ...fields, seconds, pages });
  }
}
