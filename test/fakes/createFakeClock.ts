/** Starts at 10:00 local time on 10 January 2027, and moves only when a test sets it. */
export function createFakeClock() {
  let now = new Date(2027, 0, 10, 10);
  return {
    getNow: () => now,
    setNow(date: Date) {
      now = date;
    },
  };
}
