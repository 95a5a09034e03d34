import { defineStore } from './defineStore';

/**
 * `toast` is null, or has an `id` and is one of these:
 * - `{ type: 'message', text }`
 * - `{ type: 'failures' }`, which names whatever the result lists as failed while it shows
 * - `{ type: 'cancelled', steps }`, with the steps towards an operator's store that were not tried
 */
export const createToasts = () =>
  defineStore({ toast: null, count: 0 }, (set, get) => ({
    show: (toast) => {
      const id = get().count + 1;
      set({ count: id, toast: { ...toast, id } });
    },
    dismiss: () => set({ toast: null }),
  }));
