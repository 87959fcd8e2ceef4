-- A trigger, so that a cascade from a revoked session or a deleted booking also reaches the sockets.
CREATE FUNCTION notify_room_presence() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM pg_notify(
		'room_changed',
		json_build_object('type', 'presence', 'bookingId', coalesce(NEW.booking_id, OLD.booking_id))::text
	);
	RETURN NULL;
END;
$$;--> statement-breakpoint
CREATE TRIGGER room_connections_notify_presence
	AFTER INSERT OR DELETE OR UPDATE OF id ON room_connections
	FOR EACH ROW EXECUTE FUNCTION notify_room_presence();
