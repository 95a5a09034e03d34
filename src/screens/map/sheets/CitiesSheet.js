import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import LinkRow from '../../../components/common/LinkRow';
import PillButton from '../../../components/common/PillButton';
import { dotted } from '../../../components/common/pointText';
import SlideUpSheet from '../../../components/common/SlideUpSheet';
import { citiesOf, citiesWith } from '../../../domain/cities';
import { localName, t } from '../../../i18n';
import { goToCity } from '../../../state/acts/travelling';
import { useApp, useFrom } from '../../../state/AppStateProvider';
import { EDGE, SPACE, TYPE } from '../../../theme/metrics';
import SheetTitle from './SheetTitle';

// Half a row is cut off, which shows that the list scrolls.
const ROW_HEIGHT = 56;
const BODY_HEIGHT = 5.5 * ROW_HEIGHT;

const kindNames = (kinds) => dotted(...kinds.map((kind) => t(`kind_${kind}`)));

/** The cities to go to. For a kind with no coverage here, the nearest is the main button. */
const CitiesSheet = ({ sheet: { kinds, trip }, frame }) => {
  const app = useApp();
  const config = useFrom('regions', (regions) => regions.config);
  const centre = useFrom('result', ({ query }) => query.centre);
  const cities = kinds ? citiesWith(config, kinds, centre) : citiesOf(config);
  const offered = kinds ? cities[0] : null;
  const isGoingTo = (city) => trip?.status === 'going' && trip.city.id === city.id;
  const stopped = trip && trip.status !== 'going';
  const target = stopped ? trip.city : offered;
  const names = target && { region: localName(target) };

  const footer = target ? (
    <>
      <AppText role={stopped ? 'alert' : undefined} tone={stopped ? 'text' : 'secondary'}>
        {t(stopped ? `trip_${trip.status}` : 'coverage_offer', names)}
      </AppText>
      <PillButton
        label={t(stopped ? 'retry' : 'go_to', names)}
        busy={isGoingTo(target)}
        onPress={() => goToCity(app, target, kinds)}
      />
    </>
  ) : null;
  const header = <SheetTitle>{kinds ? kindNames(kinds) : t('choose_city')}</SheetTitle>;

  return (
    <SlideUpSheet
      testID="cities-sheet"
      header={header}
      footer={footer}
      bodyHeight={BODY_HEIGHT}
      {...frame}
    >
      {cities.length === 0 ? (
        <AppText size={TYPE.lead} tone="secondary" style={styles.row}>
          {t('coverage_none')}
        </AppText>
      ) : null}
      {cities.length === 1 && offered
        ? null
        : cities.map((city) => (
            <LinkRow
              key={city.id}
              testID={`city-${city.id}`}
              label={localName(city)}
              detail={kindNames([...new Set(city.regions.map(({ kind }) => kind))])}
              busy={isGoingTo(city)}
              onPress={() => goToCity(app, city, kinds)}
              style={styles.row}
            />
          ))}
    </SlideUpSheet>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, paddingHorizontal: EDGE, paddingVertical: SPACE.tight },
});

export default CitiesSheet;
