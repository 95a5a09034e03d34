import { defineStore } from './defineStore';

/**
 * `toast` is null, or `{ id, text, action }` with an optional `{ label, run }`. The toast for failed
 * feeds has no text: it names whatever the result lists as failed while it shows.
 */
export const createToasts = () =>
  defineStore({ toast: null, count: 0 }, (set, get) => ({
    show: (text, action = null) => {
      const count = get().count + 1;
      set({ count, toast: { id: count, text, action } });
    },
    dismiss: () => set({ toast: null }),
  }));
