import {
  isJoinableBooking,
  listUpcomingBookings,
  sortByStart,
  type Booking,
} from '../booking/bookings';
import { getLocalDate } from '../dates';

interface DayPlan {
  /** The consultations whose room is open or, without any, today's next one. */
  current: Booking[];
  laterToday: Booking[];
  earlierToday: Booking[];
  nextDays: Booking[];
  todayCount: number;
}

/** A booking that was declined or cancelled in advance took none of her time. */
function hasTakenPlace({ state, reason }: Booking): boolean {
  return state === 'done' || state === 'no_show' || reason === 'pro_absent';
}

export function planDay(bookings: Booking[], now: Date): DayPlan {
  const today = getLocalDate(now);
  function isToday(booking: Booking): boolean {
    return getLocalDate(booking.start) === today;
  }

  const confirmed = listUpcomingBookings(bookings, now).filter(
    ({ state }) => state === 'confirmed',
  );
  const joinable = confirmed.filter((booking) => isJoinableBooking(booking, now));
  const notYetOpen = confirmed.filter((booking) => !joinable.includes(booking));
  const current = joinable.length > 0 ? joinable : notYetOpen.filter(isToday).slice(0, 1);
  const laterToday = notYetOpen.filter((booking) => isToday(booking) && !current.includes(booking));
  const earlierToday = sortByStart(bookings.filter(hasTakenPlace).filter(isToday));
  return {
    current,
    laterToday,
    earlierToday,
    nextDays: notYetOpen.filter((booking) => !isToday(booking)),
    todayCount: current.length + laterToday.length + earlierToday.length,
  };
}
