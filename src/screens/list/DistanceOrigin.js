import SmallPill from '../../components/common/SmallPill';
import { isFromRider } from '../../domain/reSearch';
import { t } from '../../i18n';
import { tapSearch } from '../../state/acts/locating';
import { useAct, useSelectParts } from '../../state/hooks';
import { selectFix } from '../../state/selectors/basics';
import { selectQuery } from '../../state/selectors/query';
import NoteRow from '../shared/NoteRow';

const selectOrigin = (state) => {
  const fix = selectFix(state);
  return {
    hasFix: fix !== null,
    approximate: fix?.approximate,
    fromRider: isFromRider(selectQuery(state), fix),
  };
};

/** Says so when the list's distances are not from where the rider is. */
const DistanceOrigin = () => {
  const act = useAct();
  const { hasFix, approximate, fromRider } = useSelectParts(selectOrigin);
  if (fromRider && !approximate) return null;
  return (
    <NoteRow text={t(fromRider ? 'approximate' : 'distances_from_spot')}>
      {hasFix && !fromRider ? (
        <SmallPill
          flat
          testID="list-my-location"
          icon="navigate"
          label={t('my_location')}
          onPress={() => act(tapSearch, 'myLocation')}
        />
      ) : null}
    </NoteRow>
  );
};

export default DistanceOrigin;
