export default function createEmitter() {
  const handlers = new Map();

  return {
    /** Returns the function that stops listening. */
    on(type, handler) {
      if (!handlers.has(type)) handlers.set(type, new Set());
      handlers.get(type).add(handler);
      return () => {
        handlers.get(type).delete(handler);
      };
    },

    emit(type, ...values) {
      handlers.get(type)?.forEach((handler) => handler(...values));
    },
  };
}
