import { distanceText } from '../../components/common/pointText';
import { hasArrived, roundedMetresBetween, walkingMinutes } from '../../domain/distance';
import { t } from '../../i18n';

/**
 * How far a point is, from the fix if there is one and else from `spot`, whose `origin` is 'spot' or
 * 'station'. `line` says it all; a card has `distance` and `note` on two lines.
 */
export const distanceWords = (point, fix, spot, origin = 'spot') => {
  if (fix && hasArrived(fix, point)) {
    return { distance: '', note: t('arrived'), line: t('arrived') };
  }
  const metres = roundedMetresBetween(fix ?? spot, point);
  const values = { distance: distanceText(metres), minutes: walkingMinutes(metres) };
  const way = fix ? (fix.approximate ? 'approximate' : 'rider') : origin;
  return {
    distance: values.distance,
    note: t(`note_${way}`, values),
    line: t(`from_${way}`, values),
  };
};
