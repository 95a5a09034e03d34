import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import PillButton from '../../components/common/PillButton';
import { localName, t } from '../../i18n';
import { pickCity } from '../../state/acts/finding';
import { useAct } from '../../state/hooks';
import { EDGE, SPACE } from '../../theme/metrics';
import { useCityOffer } from '../shared/useCityOffer';

const CityOffer = ({ kinds, onArrive }) => {
  const act = useAct();
  const offer = useCityOffer(kinds);
  return offer ? (
    <View style={styles.offer}>
      <AppText tone="secondary">{t('coverage_offer', { region: localName(offer.city) })}</AppText>
      <PillButton
        testID="city-offer"
        {...offer.button}
        onPress={() => act(pickCity, offer.city, onArrive)}
      />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  offer: { padding: EDGE, paddingTop: SPACE.snug, gap: SPACE.cosy },
});

export default CityOffer;
