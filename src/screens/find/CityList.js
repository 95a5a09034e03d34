import NothingHere from '../../components/common/NothingHere';
import { dotted } from '../../components/common/pointText';
import { citiesOf, citiesWith } from '../../domain/cities';
import { t } from '../../i18n';
import { useSelect } from '../../state/hooks';
import { selectConfig } from '../../state/selectors/basics';
import { selectQuery } from '../../state/selectors/query';
import CityOffer from './CityOffer';
import CityRow from './CityRow';
import FoundHeading from './FoundHeading';

/** Every covered city, or those with `kinds`, nearest first and under an offer of the nearest. */
const CityList = ({ kinds, onArrive }) => {
  const config = useSelect(selectConfig);
  const centre = useSelect((state) => selectQuery(state).centre);
  const cities = kinds ? citiesWith(config, kinds, centre) : citiesOf(config);
  if (cities.length === 0) return <NothingHere title={t('coverage_none')} />;
  return (
    <>
      <FoundHeading
        title={kinds ? dotted(...kinds.map((kind) => t(`kind_${kind}`))) : t('cities')}
      />
      {kinds ? <CityOffer kinds={kinds} onArrive={onArrive} /> : null}
      {cities.map((city) => (
        <CityRow key={city.id} city={city} onArrive={onArrive} />
      ))}
    </>
  );
};

export default CityList;
