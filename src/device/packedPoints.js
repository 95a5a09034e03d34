// Points are saved as columns, which takes a third of the room: a field's name is written once, and
// so is a value that every point shares.
import { POINT_FIELDS } from '../domain/mobilityPoint';

const FIELDS = Object.keys(POINT_FIELDS);

// JSON writes a gap in a list as null, which an optional field may not be.
const OPTIONAL_FIELDS = FIELDS.filter((field) => POINT_FIELDS[field].safeParse(undefined).success);

/** For each field, a list of the points' values, or the one value of them all. Ids are always a list. */
export const packPoints = (points) =>
  Object.fromEntries(
    FIELDS.map((field) => {
      const values = points.map((point) => point[field]);
      const isShared = field !== 'id' && values.every((value) => value === values[0]);
      return [field, isShared ? values[0] : values];
    }),
  );

/** Null if it is not packed points. The points themselves are still to be validated. */
export const unpackPoints = (columns) => {
  if (!Array.isArray(columns?.id)) return null;
  const points = columns.id.map(() => ({}));
  for (const field of FIELDS) {
    const column = columns[field];
    const isList = Array.isArray(column);
    const gap = OPTIONAL_FIELDS.includes(field) ? undefined : null;
    for (let index = 0; index < points.length; index += 1) {
      const value = isList ? column[index] : column;
      points[index][field] = value === null ? gap : value;
    }
  }
  return points;
};
