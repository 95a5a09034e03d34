import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { MARKER_SIZE } from '../../components/map/markers';
import { useActions } from '../../state/AppModelProvider';
import ChoicesSheet from './ChoicesSheet';
import CoverageSheet from './CoverageSheet';
import LocationSheet from './LocationSheet';
import PointSheet from './PointSheet';

const SHEETS = {
  point: PointSheet,
  choices: ChoicesSheet,
  coverage: CoverageSheet,
  location: LocationSheet,
};

/** Shows the open sheet, and keeps the selected marker between it and the `topCover` above. */
const OpenSheet = ({ sheet, topCover }) => {
  const { closeSheet, revealSelected } = useActions();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const margin = MARKER_SIZE;
    if (height > 0)
      revealSelected({ top: topCover + margin / 2, bottom: height + margin, side: margin / 2 });
  }, [sheet, height, topCover, revealSelected]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSheet();
        return true;
      });
      return () => back.remove();
    }, [closeSheet]),
  );

  const Sheet = SHEETS[sheet.type];
  return (
    <View testID="sheet-frame" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Sheet {...sheet} />
    </View>
  );
};

export default OpenSheet;
