import { dayOf, shiftDay } from '@bilberry/domain/days.js';
import { parseISO } from 'date-fns/parseISO';

export function dateFormats(language, t) {
  function formatter(options) {
    const format = new Intl.DateTimeFormat(language, { calendar: 'gregory', ...options });
    return (iso) => format.format(parseISO(iso));
  }

  const shortDay = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
  const date = formatter({ day: 'numeric', month: 'long', year: 'numeric' });
  const time = formatter({ hour: 'numeric', minute: '2-digit' });

  function relativeDay(day, today) {
    if (day === today) return t('day.today');
    if (day === shiftDay(today, -1)) return t('day.yesterday');
    if (day === shiftDay(today, 1)) return t('day.tomorrow');
    return day.slice(0, 4) === today.slice(0, 4) ? shortDay(day) : date(day);
  }

  return {
    date,
    relativeDay,
    longDay: formatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    month: formatter({ month: 'long', year: 'numeric' }),
    weekdayInitial: formatter({ weekday: 'narrow' }),
    moment: (iso, today) =>
      t('day.withTime', { day: relativeDay(dayOf(parseISO(iso)), today), time: time(iso) }),
  };
}
