import { fixForSheet, latestOf, nearestUsable, steadyNearest } from '../../domain/nearest';
import { withoutDeadSheets } from '../../domain/sheets';
import { selectFix } from './basics';
import { derive, deriveFlat } from './derive';
import { selectOperatorsOn, selectQuery } from './query';
import { selectFound, selectPoints } from './result';
import { selectCardFix, selectCards, selectShownBeforeFix, stillUsable } from './rider';

/** The open sheet, or null. */
export const selectSheet = derive(
  [({ sheet }) => sheet.shown, selectPoints, selectOperatorsOn],
  withoutDeadSheets,
);

export const selectSheetOpen = (state) => selectSheet(state) !== null;

const selectPicked = (state) => {
  const sheet = selectSheet(state);
  return sheet?.type === 'point' ? sheet.point : null;
};

/** The sheet's point as the latest data has it, or null. */
export const selectSelected = derive(
  [selectFound, selectPicked],
  (found, picked) => picked && latestOf(found, picked),
);

/** The fix that the open sheet measures from, or null for the searched spot. */
export const selectSheetFix = (state) =>
  fixForSheet(selectFix(state), selectQuery(state), selectSheet(state)?.point);

/** For a sheet's point that cannot be used: the usable one nearest to the rider, or else to it. */
export const selectOffer = deriveFlat(
  [
    selectFound,
    selectPicked,
    selectSelected,
    selectCards,
    selectCardFix,
    selectSheetFix,
    (state) => selectShownBeforeFix(state).offer,
  ],
  (found, picked, selected, cards, cardFix, sheetFix, offeredBefore) => {
    const card = picked && !selected?.usable ? cards[picked.kind] : null;
    if (!card || cardFix) return card ?? null;
    if (!sheetFix) return nearestUsable(found, picked.kind, picked);
    const before = offeredBefore?.kind === picked.kind && stillUsable(found, offeredBefore);
    return steadyNearest(found, before || card, sheetFix);
  },
);
