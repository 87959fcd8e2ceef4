import type { Booking } from '@/lib/booking/bookings';
import type { RoomStore } from '@/stores/consultation/roomStore';

export interface RoomProps {
  room: RoomStore;
  booking: Booking;
}
