import { View } from 'react-native';
import { useSelect } from '../../state/hooks';
import { selectSheetOpen } from '../../state/selectors/sheet';

/** What a screen reader must not reach while a sheet is open. A finger still can. */
const BehindSheet = (props) => (
  <View testID="backdrop" collapsable={false} aria-hidden={useSelect(selectSheetOpen)} {...props} />
);

export default BehindSheet;
