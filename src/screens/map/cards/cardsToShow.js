import { selectEmptiness, selectLeftOut } from '../../../state/selectors/gaps';
import { selectResult } from '../../../state/selectors/result';

const isSpokenFor = (kind, emptiness) => {
  if (emptiness?.kinds) return emptiness.kinds.includes(kind);
  return emptiness?.reason === 'allEmpty' ? kind === 'bike' : emptiness !== null;
};

/**
 * The cards in their order: a kind for its own card, and 'leftOut' for the operators that the public
 * data leaves out. A kind with nothing to offer has no card if another message already says so.
 */
export const selectCardsToShow = (state) => {
  const leftOut = selectLeftOut(state).length > 0;
  const ofKinds = Object.entries(selectResult(state).kinds).filter(([kind, summary]) => {
    if (summary.state === 'uncovered' || summary.state === 'filteredOut') return false;
    if (summary.nearest || summary.state !== 'ready') return true;
    return !(kind === 'car' && leftOut) && !isSpokenFor(kind, selectEmptiness(state));
  });
  return [...ofKinds.map(([kind]) => kind), ...(leftOut ? ['leftOut'] : [])];
};
