import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

// A day is the local `YYYY-MM-DD` at the time of logging. It is stored, and never worked out again.

export function dayOf(moment) {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function shiftDay(day, days) {
  return dayOf(addDays(parseISO(day), days));
}

export function slotAt(moment) {
  const hour = moment.getHours();
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  if (hour >= 17 && hour < 22) return 'dinner';
  return 'snack';
}

const USUAL_HOUR = { breakfast: 8, lunch: 13, snack: 16, dinner: 19 };

/** Something logged for an earlier day was eaten at the slot's usual hour; anything else, now. */
export function eatingTime(day, slot, now) {
  return day >= dayOf(now) ? now : setHours(parseISO(day), USUAL_HOUR[slot]);
}
