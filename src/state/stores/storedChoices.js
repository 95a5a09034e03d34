import { readStored, writeStored } from '../../device/storage';
import { log } from '../../utils/log';
import { createQueue } from '../../utils/timing';
import { defineStore } from './defineStore';

const FORMAT = 1;

/**
 * A store that is kept under one storage key. `fields` has a schema for each of its `defaults`.
 * Until it is `loaded` nothing is written, and changes made meanwhile are made again to the stored
 * copy, so that slow storage loses neither.
 */
export const createStoredChoices = (key, defaults, fields) =>
  defineStore({ ...defaults, loaded: false }, (set, get) => {
    const enqueue = createQueue();
    const earlyChanges = [];

    // Field by field, so that one damaged value does not cost the rider the others.
    const parse = (stored) =>
      Object.fromEntries(
        Object.entries(fields).map(([name, schema]) => [
          name,
          schema.safeParse(stored?.[name]).data ?? defaults[name],
        ]),
      );

    const read = async () => {
      if (get().loaded) return;
      const values = parse(await readStored(key));
      for (const changeOf of earlyChanges) Object.assign(values, changeOf(values));
      set({ ...values, loaded: true });
    };

    const write = async () => {
      await read();
      const { loaded, ...values } = get();
      await writeStored(key, { format: FORMAT, ...values });
    };

    return {
      load: () => enqueue(read).catch(() => log.warn(`The stored ${key} could not be read.`)),
      /** `changeOf(values)` gives the fields that change. */
      change: (changeOf) => {
        if (!get().loaded) earlyChanges.push(changeOf);
        set(changeOf(get()));
        enqueue(write).catch(() => log.warn(`The ${key} could not be saved.`));
      },
    };
  });
