import NothingHere from '../../components/common/NothingHere';
import { findByName } from '../../domain/find/findByName';
import { createNameIndex } from '../../domain/find/nameIndex';
import { t } from '../../i18n';
import { useSelect } from '../../state/hooks';
import { selectFix } from '../../state/selectors/basics';
import { selectCities } from '../../state/selectors/cities';
import { selectFindOrigin } from '../../state/selectors/find';
import CityList from './CityList';
import CityRow from './CityRow';
import FoundHeading from './FoundHeading';
import FoundPointRow from './FoundPointRow';

const MOST_MATCHES = 12;

const Matches = ({ text, indexes, onArrive }) => {
  const cities = useSelect(selectCities);
  const from = useSelect(selectFindOrigin);
  const hasFix = useSelect((state) => selectFix(state) !== null);
  // A city counts as being right here, or nearer stations with its name would push it off the list.
  const cityIndex = createNameIndex(
    cities.map((city) => ({ ...city, lat: from.lat, lng: from.lng })),
  );
  const matches = findByName([cityIndex, ...indexes], text, from, MOST_MATCHES);

  if (matches.length === 0) {
    return (
      <>
        <NothingHere title={t('no_match', { text })} detail={t('no_match_detail')} />
        <CityList onArrive={onArrive} />
      </>
    );
  }
  return (
    <>
      <FoundHeading title={t(hasFix ? 'matches' : 'matches_from_spot')} />
      {matches.map(({ entry, index }) =>
        index === cityIndex ? (
          <CityRow key={entry.id} city={entry} onArrive={onArrive} />
        ) : (
          <FoundPointRow key={entry.id} point={entry} feedKey={index.feedKey} onArrive={onArrive} />
        ),
      )}
    </>
  );
};

export default Matches;
