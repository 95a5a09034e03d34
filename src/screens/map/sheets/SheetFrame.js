import { useEffect, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { currentOpener, moveFocusTo } from '../../../components/common/dialogFocus';
import { MARKER_SIZE } from '../../../components/map/markers';
import { closeSheet, leaveSheet, revealSheetPoint } from '../../../state/acts/picking';
import { useAct } from '../../../state/hooks';
import { SPACE } from '../../../theme/metrics';
import { CREDITS_HEIGHT } from '../controls/footLayout';
import { useTopRowsHeight } from '../controls/TopRows';
import FilterSheet from '../filter/FilterSheet';
import ChoicesSheet from './ChoicesSheet';
import LocationSheet from './LocationSheet';
import PointSheet from './PointSheet';

const SHEETS = {
  point: PointSheet,
  choices: ChoicesSheet,
  filters: FilterSheet,
  location: LocationSheet,
};

// The least map that a sheet leaves for its point.
const PIN_ROOM = MARKER_SIZE + SPACE.wide;

/** Keeps a sheet's point clear of it as its height changes, and gives the focus back at the end. */
const SheetFrame = ({ sheet, hasCredits }) => {
  const act = useAct();
  const top = useTopRowsHeight();
  const above = hasCredits ? CREDITS_HEIGHT : SPACE.snug;
  const maxHeight = useWindowDimensions().height - top - above - (sheet.point ? PIN_ROOM : 0);

  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (height > 0) act(revealSheetPoint, sheet, { top, bottom: height + above });
  }, [act, sheet, top, height, above]);

  const [opener] = useState(currentOpener);
  useEffect(() => () => moveFocusTo(opener), [opener]);

  const Sheet = SHEETS[sheet.type];
  const onBack = sheet.back ? () => act(leaveSheet) : undefined;
  return (
    <View testID="sheet-frame" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Sheet sheet={sheet} frame={{ maxHeight, onBack, onClose: () => act(closeSheet) }} />
    </View>
  );
};

export default SheetFrame;
