import AppText from '../../../components/common/AppText';
import { TYPE } from '../../../theme/metrics';

const SheetTitle = (props) => (
  <AppText size={TYPE.heading} bold role="heading" maxFontSizeMultiplier={1.5} {...props} />
);

export default SheetTitle;
