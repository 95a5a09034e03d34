import { StatusBar } from 'expo-status-bar';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/common/AppText';
import GoldHeader from '../../components/common/GoldHeader';
import LinkRow from '../../components/common/LinkRow';
import RoundButton from '../../components/common/RoundButton';
import { garageProviders, servedRegions } from '../../domain/coverage';
import { localName, t } from '../../i18n';
import { useSelect } from '../../state/hooks';
import { selectConfig } from '../../state/selectors/basics';
import { EDGE, SPACE, TYPE } from '../../theme/metrics';
import SampleLabel from '../shared/SampleLabel';
import GroupCard from './GroupCard';
import OptOutSwitch from './OptOutSwitch';
import RadiusPicker from './RadiusPicker';

const carCoverage = (config) => {
  const names = garageProviders(config).map(localName).join(', ');
  return names ? t('coverage_cars', { names }) : t('coverage_none');
};

const coverageFacts = (config) => [
  ...['bike', 'scooter'].map((kind) => [
    t(`kind_${kind}`),
    servedRegions(config, kind).map(localName).join(', ') || t('coverage_none'),
  ]),
  [t('kind_car'), carCoverage(config)],
];

const RiderSettingsScreen = ({ navigation }) => {
  const { bottom } = useSafeAreaInsets();
  const settings = useSelect((state) => state.settings);
  const config = useSelect(selectConfig);
  // With no browser to open it, the row has nothing more to offer.
  const openPolicy = () => Linking.openURL(settings.privacyPolicyUrl).catch(() => {});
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
        <AppText size={TYPE.title} bold tone="onAccent" role="heading" style={styles.page}>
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
          {settings.privacyPolicyUrl ? (
            <LinkRow
              role="link"
              icon="open-outline"
              label={t('privacy_policy')}
              onPress={openPolicy}
            />
          ) : null}
        </GroupCard>
        <GroupCard title={t('settings_coverage')} facts={coverageFacts(config)}>
          <LinkRow
            testID="choose-city"
            label={t('choose_city')}
            onPress={() => navigation.navigate('Find')}
          />
        </GroupCard>
        <GroupCard title={t('settings_credits')} facts={credits} />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  groups: { padding: EDGE, gap: SPACE.wide },
});

export default RiderSettingsScreen;
