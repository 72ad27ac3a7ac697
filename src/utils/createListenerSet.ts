export type Unsubscribe = () => void;

export function createListenerSet<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener: (event: Event) => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners(event: Event): void {
      listeners.forEach((listener) => listener(event));
    },
  };
}
