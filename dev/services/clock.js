/** Returns the real clock, or one that starts at noon on `today` ('YYYY-MM-DD') and runs on. */
export function createPreviewClock(today) {
  const offsetMs = today
    ? new Date(`${today}T12:00`).getTime() - Date.now()
    : 0;
  return {now: () => Date.now() + offsetMs};
}
