import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import PillButton from '../../../components/common/PillButton';
import SmallPill from '../../../components/common/SmallPill';
import { SPACE, TOUCH } from '../../../theme/metrics';
import NoteRow from '../../shared/NoteRow';
import { useEmptiness } from '../../shared/useEmptiness';
import CardFrame from './CardFrame';

/** Above the cards: why nothing, or nothing of some kind, is on offer. */
const EmptyMessage = () => {
  const { reason, text, actions } = useEmptiness() ?? {};
  // For operators that are left out, their own card speaks.
  if (!reason || reason === 'leftOut') return null;

  // There are markers to see, so these keep to one row.
  if (reason === 'filtered' || reason === 'allEmpty') {
    return (
      <CardFrame testID="empty-message" style={styles.strip}>
        <NoteRow bold text={text}>
          {actions.map((action) => (
            <SmallPill key={action.label} flat gold {...action} />
          ))}
        </NoteRow>
      </CardFrame>
    );
  }
  return (
    <CardFrame testID="empty-message" style={styles.card}>
      <AppText bold maxFontSizeMultiplier={1.5} style={styles.text}>
        {text}
      </AppText>
      {actions.map((action) => (
        <PillButton key={action.label} {...action} style={styles.button} />
      ))}
    </CardFrame>
  );
};

const styles = StyleSheet.create({
  strip: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: SPACE.cosy },
  card: { padding: SPACE.cosy, gap: SPACE.snug },
  text: { textAlign: 'center' },
  button: { minHeight: TOUCH },
});

export default EmptyMessage;
