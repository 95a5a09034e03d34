import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import PillButton from '../../components/common/PillButton';
import SlideUpSheet from '../../components/common/SlideUpSheet';
import { useActions } from '../../state/AppModelProvider';
import { EDGE } from '../../theme/metrics';

/** Explains something, and offers at most one way on. */
const OfferSheet = ({ title, text, button }) => {
  const { closeSheet } = useActions();
  return (
    <SlideUpSheet
      testID="offer-sheet"
      header={
        <AppText size={18} bold role="heading">
          {title}
        </AppText>
      }
      footer={button ? <PillButton {...button} /> : null}
      onClose={closeSheet}
    >
      <AppText size={16} tone="secondary" style={styles.text}>
        {text}
      </AppText>
    </SlideUpSheet>
  );
};

const styles = StyleSheet.create({ text: { paddingHorizontal: EDGE, minHeight: 48 } });

export default OfferSheet;
