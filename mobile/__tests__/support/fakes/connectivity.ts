/** Starts online. Call `setOnline` inside `act` once the app is rendered. */
export function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    addListener(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    isOnline: () => isOnline,
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
