import { useEffect, useState } from 'react';
import { useSelect } from '../../state/hooks';
import { selectNameIndexes } from '../../state/selectors/find';
import { whenIdle } from '../../utils/timing';

const prepare = async (indexes, isWanted) => {
  for (const index of indexes) {
    do await whenIdle();
    while (isWanted() && index.prepareSome());
  }
};

/**
 * The indexes to search. Their names are romanised between keystrokes, and the list is a new one
 * when that is done, so that what has been typed meanwhile is matched again.
 */
export const useNameIndexes = () => {
  const indexes = useSelect(selectNameIndexes);
  const [prepared, setPrepared] = useState(null);
  useEffect(() => {
    let wanted = true;
    prepare(indexes, () => wanted).then(
      () => wanted && setPrepared({ from: indexes, indexes: [...indexes] }),
    );
    return () => {
      wanted = false;
    };
  }, [indexes]);
  return prepared?.from === indexes ? prepared.indexes : indexes;
};
