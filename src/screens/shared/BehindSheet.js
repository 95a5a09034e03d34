import { StyleSheet, View } from 'react-native';
import { useSelect } from '../../state/hooks';
import { selectSheetOpen } from '../../state/selectors/sheet';

/**
 * What a screen reader must not reach while a sheet is open. A finger still can, unless it
 * `givesWay` to the sheet altogether.
 */
const BehindSheet = ({ givesWay = false, style, children }) => {
  const covered = useSelect(selectSheetOpen);
  return (
    <View
      testID="backdrop"
      collapsable={false}
      aria-hidden={covered}
      style={[style, covered && givesWay ? styles.gone : null]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ gone: { display: 'none' } });

export default BehindSheet;
