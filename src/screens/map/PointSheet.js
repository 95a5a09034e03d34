import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import NoticeBanner from '../../components/common/NoticeBanner';
import PillButton from '../../components/common/PillButton';
import { availabilityText, dataTimeText, isGrey } from '../../components/common/pointText';
import ServiceIcon from '../../components/common/ServiceIcon';
import SlideUpSheet from '../../components/common/SlideUpSheet';
import { formatDistance, roundedMetresBetween, walkingMinutes } from '../../domain/distance';
import { nearestUsableAlternative } from '../../domain/ranking';
import { localName, t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import { outlookFor } from '../../state/launcher';
import { useProviders } from '../../state/useProviders';
import { EDGE } from '../../theme/metrics';
import PointAvailability from './PointAvailability';

const distanceText = (point, { centre, origin, approximate }) => {
  const metres = roundedMetresBetween(centre, point);
  const distance = formatDistance(metres);
  if (origin !== 'gps') return t('from_spot', { distance });
  if (approximate) return t('from_approximate', { distance });
  return t('walk', { distance, minutes: walkingMinutes(metres) });
};

const alternativeText = (point) =>
  `${t('nearest_usable', { distance: formatDistance(point.distanceM) })} · ${availabilityText(point)}  ›`;

const PointSheet = ({ point: picked }) => {
  const { points, query } = useModel((state) => state.result);
  const live = useModel(({ shownPoints }) => shownPoints.find(({ id }) => id === picked.id));
  const provider = useProviders().get(picked.providerId);
  const { closeSheet, openOperator, showPoint } = useActions();
  if (!provider) return null;

  const point = live ?? picked;
  const alternative = live?.usable ? null : nearestUsableAlternative(point, points, query.centre);
  const outlook = outlookFor(provider);
  const name = localName(provider);

  const header = (
    <View style={styles.service}>
      <ServiceIcon provider={provider} grey={!live || isGrey(point)} />
      <View style={styles.names}>
        <AppText size={16} bold role="heading">
          {name}
        </AppText>
        <AppText size={12} tone="secondary">
          {t(`kind_${point.kind}`)}
        </AppText>
      </View>
    </View>
  );
  const footer = (
    <>
      <PillButton testID="open-app" label={t('open_app')} onPress={() => openOperator(provider)} />
      {outlook === 'app' ? null : (
        <AppText size={12} tone="secondary" style={styles.outlook}>
          {t(`outlook_${outlook}`, { name })}
        </AppText>
      )}
    </>
  );

  return (
    <SlideUpSheet testID="point-sheet" header={header} footer={footer} onClose={closeSheet}>
      <View style={styles.body}>
        {point.name ? (
          <AppText size={20} bold>
            {point.name}
          </AppText>
        ) : null}
        {live ? (
          <PointAvailability point={point} />
        ) : (
          <AppText size={16}>{t(point.kind === 'scooter' ? 'gone_scooter' : 'gone_place')}</AppText>
        )}
        <View>
          <AppText>{distanceText(point, query)}</AppText>
          <AppText size={12} tone="secondary">
            {dataTimeText(point)}
          </AppText>
        </View>
        {alternative ? (
          <NoticeBanner
            text={alternativeText(alternative)}
            onPress={() => showPoint(alternative)}
          />
        ) : null}
      </View>
    </SlideUpSheet>
  );
};

const styles = StyleSheet.create({
  service: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  names: { flex: 1 },
  body: { paddingHorizontal: EDGE, gap: 8 },
  outlook: { textAlign: 'center' },
});

export default PointSheet;
