import { StyleSheet, View } from 'react-native';
import SectionHeading from '../../components/common/SectionHeading';
import { EDGE, SPACE } from '../../theme/metrics';

/** `children` is an action at its side. */
const FoundHeading = ({ title, children }) => (
  <View style={styles.row}>
    <SectionHeading style={styles.title}>{title}</SectionHeading>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: EDGE, paddingRight: SPACE.snug },
  title: { flex: 1, paddingTop: SPACE.cosy, paddingBottom: SPACE.snug },
});

export default FoundHeading;
