import {
  getDayAt,
  getTripDistanceKm,
  getWeekStartMs,
  type TripSheet,
} from '@kilopost/domain';

export interface WeekSummary {
  monday: string;
  drivingMin: number;
  /** Null when no day has both readings. */
  distanceKm: number | null;
}

export type SheetListItem = TripSheet | WeekSummary;

export function getMonday(day: string): string {
  return getDayAt(getWeekStartMs(Date.parse(day)), 'UTC');
}

/** Puts a summary before each week of `sheets`, which are sorted by day. */
export function groupSheetsByWeek(sheets: TripSheet[]): SheetListItem[] {
  const items: SheetListItem[] = [];
  let week: WeekSummary | undefined;
  for (const sheet of sheets) {
    const monday = getMonday(sheet.day);
    if (week?.monday !== monday) {
      week = { monday, drivingMin: 0, distanceKm: null };
      items.push(week);
    }
    week.drivingMin += sheet.drivingMin;
    const distanceKm = getTripDistanceKm(sheet);
    if (distanceKm !== null) {
      week.distanceKm = (week.distanceKm ?? 0) + distanceKm;
    }
    items.push(sheet);
  }
  return items;
}
