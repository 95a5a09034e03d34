import { distanceText } from '../../components/common/pointText';
import {
  distanceFromFix,
  hasArrived,
  roundedMetresBetween,
  walkingMinutes,
} from '../../domain/distance';
import { t } from '../../i18n';

const wordsFor = (way, values) => ({
  distance: values.distance,
  note: t(`note_${way}`, values),
  line: t(`from_${way}`, values),
});

const fromRider = (point, fix) => {
  if (hasArrived(fix, point)) return { distance: '', note: t('arrived'), line: t('arrived') };
  const { metres, bound } = distanceFromFix(fix, point);
  const distance = t(`distance_${bound}`, { distance: distanceText(metres) });
  const minutes = walkingMinutes(metres);
  if (fix.approximate) return wordsFor('approximate', { distance });
  return wordsFor(minutes && bound !== 'within' ? 'rider' : 'you', { distance, minutes });
};

/**
 * How far a point is, from the fix if there is one and else from `spot`, whose `origin` is 'spot' or
 * 'station'. `line` says it all; a card has `distance` and `note` on two lines.
 */
export const distanceWords = (point, fix, spot, origin = 'spot') => {
  if (fix) return fromRider(point, fix);
  const metres = roundedMetresBetween(spot, point);
  return metres === 0 && origin === 'spot'
    ? { distance: '', note: t('at_spot'), line: t('at_spot') }
    : wordsFor(origin, { distance: distanceText(metres) });
};
