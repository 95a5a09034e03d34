import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import PillButton from '../../../components/common/PillButton';
import { openOperator } from '../../../state/acts/handingOff';
import { useAct, useSelect } from '../../../state/hooks';
import { selectOffer } from '../../../state/selectors/sheet';
import { TYPE } from '../../../theme/metrics';
import { describeHandOff } from '../../shared/handOffText';
import UsableOffer from './UsableOffer';

/** Open in app. At a point that cannot be used, the gold button leads to one that can. */
const PointActions = ({ point, provider }) => {
  const act = useAct();
  const offered = useSelect(selectOffer);
  const { label, caption, disabled } = describeHandOff(provider);
  return (
    <>
      {offered ? <UsableOffer offered={offered} picked={point} /> : null}
      <PillButton
        testID="open-app"
        label={label}
        look={offered ? 'quiet' : 'gold'}
        meaning={point.id}
        disabled={disabled}
        onPress={() => act(openOperator, provider)}
      />
      {caption ? (
        <AppText
          size={TYPE.small}
          tone="secondary"
          maxFontSizeMultiplier={1.35}
          style={styles.caption}
        >
          {caption}
        </AppText>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({ caption: { textAlign: 'center' } });

export default PointActions;
