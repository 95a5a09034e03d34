import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/common/AppText';
import GoldHeader from '../../components/common/GoldHeader';
import RoundButton from '../../components/common/RoundButton';
import { servedRegions } from '../../domain/coverage';
import { localName, t } from '../../i18n';
import { useModel } from '../../state/AppModelProvider';
import { EDGE } from '../../theme/metrics';
import SampleLabel from '../SampleLabel';
import GroupCard from './GroupCard';
import OptOutSwitch from './OptOutSwitch';
import RadiusPicker from './RadiusPicker';

const coverageFacts = (config) => [
  ...['bike', 'scooter'].map((kind) => [
    t(`kind_${kind}`),
    servedRegions(config, kind).map(localName).join(', ') || t('coverage_none'),
  ]),
  [t('kind_car'), t('coverage_cars')],
];

const RiderSettingsScreen = ({ navigation }) => {
  const { bottom } = useSafeAreaInsets();
  const config = useModel((state) => state.config);
  const credits = [
    [t('credits_data_title'), t('credits_data')],
    [t('map'), t('credits_map')],
  ];
  return (
    <View style={styles.page}>
      <StatusBar style="dark" />
      <GoldHeader>
        <RoundButton
          flat
          testID="back"
          icon="arrow-back"
          tone="onAccent"
          label={t('back')}
          onPress={navigation.goBack}
        />
        <AppText size={20} bold tone="onAccent" role="heading" style={styles.page}>
          {t('settings')}
        </AppText>
        <SampleLabel />
      </GoldHeader>
      <ScrollView contentContainerStyle={[styles.groups, { paddingBottom: bottom + EDGE }]}>
        <GroupCard title={t('settings_radius')}>
          <RadiusPicker />
        </GroupCard>
        <GroupCard title={t('settings_privacy')}>
          <OptOutSwitch />
        </GroupCard>
        <GroupCard title={t('settings_coverage')} facts={coverageFacts(config)} />
        <GroupCard title={t('settings_credits')} facts={credits} />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  groups: { padding: EDGE, gap: 20 },
});

export default RiderSettingsScreen;
