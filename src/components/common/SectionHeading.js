import { StyleSheet } from 'react-native';
import { TYPE } from '../../theme/metrics';
import AppText from './AppText';

const SectionHeading = ({ style, ...rest }) => (
  <AppText
    size={TYPE.small}
    bold
    tone="secondary"
    role="heading"
    style={[styles.heading, style]}
    {...rest}
  />
);

const styles = StyleSheet.create({ heading: { textTransform: 'uppercase', letterSpacing: 1 } });

export default SectionHeading;
