import { useMemo } from 'react';
import { nearestUsable } from '../../../domain/nearest';
import { useFrom } from '../../../state/AppStateProvider';

/** For a point that cannot be used: the usable one nearest to the rider, or else to that point. */
export const useUsableOffer = (picked, needed) => {
  const batches = useFrom('result', (result) => result.batches);
  const query = useFrom('result', (result) => result.query);
  const onCard = useFrom('guide', ({ cards }) => (needed ? cards[picked.kind] : null));
  const fromRider = useFrom('guide', ({ from }) => from !== null);
  return useMemo(
    () => (onCard && !fromRider ? nearestUsable({ batches, query }, picked.kind, picked) : onCard),
    [batches, query, picked, onCard, fromRider],
  );
};
