import { memo, useCallback } from 'react';
import { toggleKind } from '../../../state/acts/searching';
import { useApp, useFrom } from '../../../state/AppStateProvider';
import KindChip from './KindChip';
import KindColumns from './KindColumns';

const KindFilterBar = () => {
  const app = useApp();
  const kinds = useFrom('result', (result) => result.kinds);
  const onToggle = useCallback((kind) => toggleKind(app, kind), [app]);
  return (
    <KindColumns>
      {(kind) => (
        <KindChip
          kind={kind}
          state={kinds[kind]?.state}
          usableCount={kinds[kind]?.usableCount}
          onToggle={onToggle}
        />
      )}
    </KindColumns>
  );
};

export default memo(KindFilterBar);
