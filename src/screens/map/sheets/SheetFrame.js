import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { revealSheetPoint } from '../../../state/acts/picking';
import { useApp } from '../../../state/AppStateProvider';
import { SPACE } from '../../../theme/metrics';
import ChoicesSheet from './ChoicesSheet';
import CitiesSheet from './CitiesSheet';
import LocationSheet from './LocationSheet';
import PointSheet from './PointSheet';

const SHEETS = {
  point: PointSheet,
  choices: ChoicesSheet,
  cities: CitiesSheet,
  location: LocationSheet,
};

/** Keeps a sheet's point clear of the sheet as its height changes, until the rider takes the map. */
const SheetFrame = ({ sheet }) => {
  const app = useApp();
  const [height, setHeight] = useState(0);
  const untouched = useMemo(() => sheet.point && app.map.watchForTouch(), [app, sheet]);

  useEffect(() => {
    if (height > 0 && untouched?.()) revealSheetPoint(app, height + SPACE.roomy);
  }, [app, untouched, height]);

  const Sheet = SHEETS[sheet.type];
  const onBack = sheet.back && (() => app.map.openSheet(sheet.back));
  return (
    <View testID="sheet-frame" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Sheet sheet={sheet} frame={{ onBack, onClose: app.map.closeSheet }} />
    </View>
  );
};

export default SheetFrame;
