import { addMilliseconds, type Clock } from '@shared/time';

/** What survives an app restart: `localStorage` in the preview, a Map in tests. */
export interface Disk {
  get(key: string): string | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string>;
}

/** Something that a fake did in place of the phone, such as showing a snackbar or dialling. */
export interface PhoneEvent {
  type: string;
  detail: unknown;
}

/** The state that all fakes share, and that tests and the developer menu control. */
export interface FakePhone {
  disk: Disk;
  clock: Clock;
  setTime(time: string): void;
  /** Declares a switch, whose first option is its default. Returns a function that reads it. */
  defineSwitch<const Option extends string>(
    name: string,
    options: readonly [Option, ...Option[]],
  ): () => Option;
  listSwitches(): { name: string; options: readonly string[]; value: string }[];
  getSwitch(name: string): string;
  setSwitch(name: string, value: string): void;
  recordEvent(type: string, detail: unknown): void;
  events: PhoneEvent[];
  /** Returns the details of the events of one type, oldest first. */
  listEvents(type: string): unknown[];
  /** Calls `listener` after a switch or the time is set. */
  subscribe(listener: () => void): () => void;
}

export const CLOCK_OFFSET_KEY = 'phone/clockOffsetMs';
export const SWITCH_KEY_PREFIX = 'phone/switch/';

export function createFakePhone(disk: Disk = new Map()): FakePhone {
  const optionsByName = new Map<string, readonly string[]>();
  const listeners = new Set<() => void>();
  const events: PhoneEvent[] = [];

  function storeValue(key: string, value: string): void {
    disk.set(key, value);
    [...listeners].forEach((listener) => listener());
  }

  function getSwitch(name: string): string {
    return disk.get(SWITCH_KEY_PREFIX + name) ?? optionsByName.get(name)?.[0] ?? '';
  }

  return {
    disk,
    events,
    clock: { now: () => addMilliseconds(new Date(), Number(disk.get(CLOCK_OFFSET_KEY) ?? 0)) },
    setTime: (time) => storeValue(CLOCK_OFFSET_KEY, String(Date.parse(time) - Date.now())),
    defineSwitch(name, options) {
      optionsByName.set(name, options);
      return () => options.find((option) => option === getSwitch(name)) ?? options[0];
    },
    listSwitches: () =>
      [...optionsByName].map(([name, options]) => ({ name, options, value: getSwitch(name) })),
    getSwitch,
    setSwitch: (name, value) => storeValue(SWITCH_KEY_PREFIX + name, value),
    recordEvent: (type, detail) => void events.push({ type, detail }),
    listEvents: (type) =>
      events.filter((event) => event.type === type).map((event) => event.detail),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Calls `listener` each time the switch takes another value. */
export function subscribeToSwitch(
  phone: FakePhone,
  name: string,
  listener: (value: string) => void,
): () => void {
  let previousValue = phone.getSwitch(name);
  return phone.subscribe(() => {
    const value = phone.getSwitch(name);
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}
