import TextButton from '../../components/common/TextButton';
import { t } from '../../i18n';
import { clearRecent } from '../../state/acts/finding';
import { useAct, useSelect } from '../../state/hooks';
import { selectFix } from '../../state/selectors/basics';
import { selectRecentPlaces } from '../../state/selectors/find';
import CityRow from './CityRow';
import FoundHeading from './FoundHeading';
import FoundPointRow from './FoundPointRow';

const RecentPlaces = ({ onArrive }) => {
  const act = useAct();
  const places = useSelect(selectRecentPlaces);
  const hasFix = useSelect((state) => selectFix(state) !== null);
  return places.length === 0 ? null : (
    <>
      <FoundHeading title={t(hasFix ? 'recent' : 'recent_from_spot')}>
        <TextButton
          testID="clear-recent"
          label={t('clear')}
          aria-label={t('clear_recent')}
          onPress={() => act(clearRecent)}
        />
      </FoundHeading>
      {places.map(({ city, point, feedKey }) =>
        city ? (
          <CityRow key={city.id} idPrefix="recent" city={city} onArrive={onArrive} />
        ) : (
          <FoundPointRow key={point.id} point={point} feedKey={feedKey} onArrive={onArrive} />
        ),
      )}
    </>
  );
};

export default RecentPlaces;
