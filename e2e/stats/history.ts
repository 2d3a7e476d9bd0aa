import type { Page } from '@playwright/test';

/** Stores reading for the days up to today. The last entry of `dailyMinutes` is today's. */
export function addHistory(page: Page, dailyMinutes: number[], goalMinutes: number) {
  return page.evaluate(
    async ([minutesByDay, target]) => {
      const { getToday, goals, readingSessions, streakDays } = pagelark.stats;
      await goals.save({ id: 'goal', type: 'minutesPerDay', target, active: true, createdAt: 0 });
      for (const [index, minutes] of minutesByDay.entries()) {
        let startedAt = Date.parse(getToday()) - (minutesByDay.length - 1 - index) * 86_400_000;
        const date = new Date(startedAt).toISOString().slice(0, 10);
        for (const [mode, share] of Object.entries({ pdf: 0.55, speed: 0.15, listen: 0.3 })) {
          const seconds = Math.round(minutes * 60 * share);
          const times = { date, startedAt, endedAt: (startedAt += seconds * 1000), seconds };
          await readingSessions.save({
            id: `${date}-${mode}`,
            documentId: 'book',
            mode,
            ...times,
            words: seconds * 4,
            pages: [],
          });
        }
        if (minutes >= target) await streakDays.save({ id: date });
      }
    },
    [dailyMinutes, goalMinutes],
  );
}
