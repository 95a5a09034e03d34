import { StyleSheet, Text, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import OperatorIcon from '../../../components/common/OperatorIcon';
import { pointTitle } from '../../../components/common/pointText';
import { localName, t } from '../../../i18n';
import { SPACE, TYPE } from '../../../theme/metrics';
import SheetTitle from './SheetTitle';

const PointHeader = ({ point, provider, grey }) => (
  <View style={styles.row}>
    <OperatorIcon provider={provider} grey={grey} />
    <View style={styles.names}>
      <SheetTitle numberOfLines={2}>{pointTitle(point, provider)}</SheetTitle>
      <AppText size={TYPE.small} tone="secondary" maxFontSizeMultiplier={1.5}>
        {point.signNumber ? `${t('sign_number', { number: point.signNumber })} · ` : null}
        {point.name ? (
          <>
            <Text>{localName(provider)}</Text>
            {' · '}
          </>
        ) : null}
        <Text>{t(`kind_${point.kind}`)}</Text>
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.cosy },
  names: { flex: 1 },
});

export default PointHeader;
