import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import { usePalette } from '../../theme/palette';

/** A card under a small heading. `facts` are `[title, text]` pairs. */
const GroupCard = ({ title, facts = [], children }) => {
  const palette = usePalette();
  return (
    <View>
      <AppText size={12} bold tone="secondary" role="heading" style={styles.heading}>
        {title}
      </AppText>
      <View style={[styles.card, { backgroundColor: palette.raised }]}>
        {children}
        {facts.map(([name, text]) => (
          <View key={name}>
            <AppText size={16} bold>
              {name}
            </AppText>
            <AppText tone="secondary">{text}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { textTransform: 'uppercase', letterSpacing: 1, marginLeft: 4, marginBottom: 8 },
  card: { borderRadius: 20, padding: 16, gap: 16 },
});

export default GroupCard;
