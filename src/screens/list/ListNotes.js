import { StyleSheet, View } from 'react-native';
import SmallPill from '../../components/common/SmallPill';
import { useResult, useSelect } from '../../state/hooks';
import { selectLeftOut } from '../../state/selectors/gaps';
import { EDGE, SPACE } from '../../theme/metrics';
import NoteRow from '../shared/NoteRow';
import OperatorLink from '../shared/OperatorLink';
import { leftOutText } from '../shared/resultText';
import { useEmptiness } from '../shared/useEmptiness';

/** Above the rows: what they lack. With no rows, the empty state says why. */
const ListNotes = () => {
  const leftOut = useSelect(selectLeftOut);
  const hasRows = useResult(({ points }) => points.length > 0);
  const emptiness = useEmptiness();
  const note = emptiness?.text && (hasRows || emptiness.reason === 'leftOut') ? emptiness : null;
  return note || leftOut.length > 0 ? (
    <View style={styles.notes}>
      {note ? (
        <NoteRow bold text={note.text}>
          {note.actions.map((action) => (
            <SmallPill key={action.label} flat gold {...action} />
          ))}
        </NoteRow>
      ) : null}
      {leftOut.length > 0 ? (
        <NoteRow text={leftOutText(leftOut)}>
          {leftOut.map((provider) => (
            <OperatorLink key={provider.id} provider={provider} />
          ))}
        </NoteRow>
      ) : null}
    </View>
  ) : null;
};

const styles = StyleSheet.create({ notes: { paddingHorizontal: EDGE, paddingTop: SPACE.snug } });

export default ListNotes;
