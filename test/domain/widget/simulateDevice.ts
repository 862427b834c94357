// Runs in its own process, because Jest cannot change the time zone or the default locale.
// Writes a snapshot in one time zone, and prints the widget's links at later instants.
import { findWidgetDraw } from '@/domain/widget/WidgetSnapshot';
import { createWidgetDays } from '@/features/widget/services/createWidgetDays';

async function simulateDevice({ timeZone, writtenAt, laterTimeZone = timeZone, instants }) {
  process.env.TZ = timeZone;
  const daysByDateKey = await createWidgetDays(new Date(writtenAt));

  process.env.TZ = laterTimeZone;
  const snapshot = { cardsByNumber: {}, daysByDateKey };
  const days = instants.map((instant) => findWidgetDraw(snapshot, new Date(instant))?.day);
  console.log(
    JSON.stringify({
      calendar: Intl.DateTimeFormat().resolvedOptions().calendar,
      dayCount: Object.keys(daysByDateKey).length,
      titles: days.map((day) => day?.title ?? null),
      urls: days.map((day) => day?.url ?? null),
    }),
  );
}

void simulateDevice(JSON.parse(process.argv[2]));
