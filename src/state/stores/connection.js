import { wentUnanswered } from '../../api/sourceFault';
import { defineStore } from './defineStore';

const INITIAL = {
  hintedOffline: false,
  // Whether the last request to end heard no reply, to itself or to any other.
  silent: false,
  replies: 0,
  repliesAtHint: 0,
  // Tries since NetInfo said that the phone is back online, or null once they are over.
  recoveryTries: null,
};

/** What is known of the network, from NetInfo and from the app's own requests. */
export const createConnection = () =>
  defineStore(INITIAL, (set, get) => ({
    takeHint: (hintedOffline) => {
      if (hintedOffline === get().hintedOffline) return;
      set({ hintedOffline, repliesAtHint: get().replies, recoveryTries: hintedOffline ? null : 0 });
    },
    noteReply: () => set({ replies: get().replies + 1, silent: false }),
    noteFault: (fault, repliesBefore) => {
      if (wentUnanswered(fault) && get().replies === repliesBefore) set({ silent: true });
    },
    noteRecoveryTries: (recoveryTries) => set({ recoveryTries }),
  }));
