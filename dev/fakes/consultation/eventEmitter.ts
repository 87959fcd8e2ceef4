import type { EventEmitter } from '@/services/ConsultationServices';

export interface FakeEventEmitter<Events> extends EventEmitter<Events> {
  emitEvent<Type extends keyof Events>(type: Type, event: Events[Type]): void;
}

export function createEventEmitter<Events>(): FakeEventEmitter<Events> {
  const listeners: { [Type in keyof Events]?: ((event: Events[Type]) => void)[] } = {};
  return {
    addEventListener(type, listener) {
      listeners[type] = [...(listeners[type] ?? []), listener];
    },
    emitEvent: (type, event) => listeners[type]?.forEach((listener) => listener(event)),
  };
}
