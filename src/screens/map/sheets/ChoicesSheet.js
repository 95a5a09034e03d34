import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_HEIGHT } from '../../../components/common/PointRow';
import { contentsText } from '../../../components/common/pointText';
import SectionHeading from '../../../components/common/SectionHeading';
import SlideUpSheet from '../../../components/common/SlideUpSheet';
import { LIST_ROW_LIMIT } from '../../../domain/ranking';
import { t } from '../../../i18n';
import { useResult } from '../../../state/hooks';
import { EDGE, SPACE } from '../../../theme/metrics';
import { useHasIdled } from '../../shared/useHasIdled';
import ChoiceRow from './ChoiceRow';
import SheetTitle from './SheetTitle';

// Half a row is cut off, which shows that the list scrolls.
const BODY_HEIGHT = 3.5 * ROW_HEIGHT;
const FIRST_ROWS = 4;

/** The points under one marker. As on the marker, only those that can be used are counted. */
const ChoicesSheet = ({ sheet, frame }) => {
  const found = useResult(({ points }) => points);
  const minimums = useResult(({ query }) => query.filters.minimums);
  // The rows out of sight wait until the sheet has been drawn, which then takes a seventh less time.
  const hasIdled = useHasIdled();
  const rowLimit = useDeferredValue(hasIdled ? LIST_ROW_LIMIT : FIRST_ROWS);
  const pile = new Set(sheet.pile);
  const points = found.filter(({ id }) => pile.has(id));
  const usable = points.filter((point) => point.usable);
  const unusableText = t('unusable_count', { count: points.length - usable.length });
  const title = contentsText(usable, minimums) || unusableText;

  const shown = points.slice(0, rowLimit);
  const rowOf = (point) => <ChoiceRow key={point.id} point={point} sheet={sheet} />;
  return (
    <SlideUpSheet
      testID="choices-sheet"
      label={title}
      header={<SheetTitle>{title}</SheetTitle>}
      bodyHeight={BODY_HEIGHT}
      {...frame}
    >
      {shown.slice(0, usable.length).map(rowOf)}
      {usable.length > 0 && shown.length > usable.length ? (
        <SectionHeading style={styles.heading}>{unusableText}</SectionHeading>
      ) : null}
      {shown.slice(usable.length).map(rowOf)}
    </SlideUpSheet>
  );
};

const styles = StyleSheet.create({ heading: { paddingHorizontal: EDGE, paddingTop: SPACE.snug } });

export default ChoicesSheet;
