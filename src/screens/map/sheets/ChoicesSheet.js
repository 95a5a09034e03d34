import { useDeferredValue, useMemo } from 'react';
import { ROW_HEIGHT } from '../../../components/common/PointRow';
import SlideUpSheet from '../../../components/common/SlideUpSheet';
import { LIST_ROW_LIMIT } from '../../../domain/ranking';
import { t } from '../../../i18n';
import { useFrom } from '../../../state/AppStateProvider';
import ChoiceRow from './ChoiceRow';
import SheetTitle from './SheetTitle';

// Half a row is cut off, which shows that the list scrolls.
const BODY_HEIGHT = 3.5 * ROW_HEIGHT;
const FIRST_ROWS = 4;

/** The points under one marker. */
const ChoicesSheet = ({ sheet, frame }) => {
  const found = useFrom('result', ({ points }) => points);
  const points = useMemo(() => {
    const pile = new Set(sheet.pile);
    return found.filter(({ id }) => pile.has(id));
  }, [found, sheet]);
  const rows = useDeferredValue(LIST_ROW_LIMIT, FIRST_ROWS);
  const header = <SheetTitle>{t('choices_title', { count: points.length })}</SheetTitle>;
  return (
    <SlideUpSheet testID="choices-sheet" header={header} bodyHeight={BODY_HEIGHT} {...frame}>
      {points.slice(0, rows).map((point) => (
        <ChoiceRow key={point.id} point={point} sheet={sheet} />
      ))}
    </SlideUpSheet>
  );
};

export default ChoicesSheet;
