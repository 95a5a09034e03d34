import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import SectionHeading from '../../components/common/SectionHeading';
import { CORNER, SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

/** A card under a small heading. `facts` are `[title, text]` pairs. */
const GroupCard = ({ title, facts = [], children }) => {
  const palette = usePalette();
  return (
    <View>
      <SectionHeading style={styles.heading}>{title}</SectionHeading>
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
  heading: { marginLeft: SPACE.tight, marginBottom: SPACE.snug },
  card: { borderRadius: CORNER.panel, padding: SPACE.roomy, gap: SPACE.roomy },
});

export default GroupCard;
