import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import { CORNER, SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

/** A card under a small heading. `facts` are `[title, text]` pairs. */
const GroupCard = ({ title, facts = [], children }) => {
  const palette = usePalette();
  return (
    <View>
      <AppText size={TYPE.small} bold tone="secondary" role="heading" style={styles.heading}>
        {title}
      </AppText>
      <View style={[styles.card, { backgroundColor: palette.raised }]}>
        {facts.map(([name, text]) => (
          <View key={name}>
            <AppText size={TYPE.lead} bold>
              {name}
            </AppText>
            <AppText tone="secondary">{text}</AppText>
          </View>
        ))}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    textTransform: 'uppercase',
    letterSpacing: 1,
    marginLeft: SPACE.tight,
    marginBottom: SPACE.snug,
  },
  card: { borderRadius: CORNER.panel, padding: SPACE.roomy, gap: SPACE.roomy },
});

export default GroupCard;
