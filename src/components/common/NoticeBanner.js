import { StyleSheet } from 'react-native';
import { Banner } from 'react-native-paper';
import { CORNER, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import AppText from './AppText';

/** Amber is for what has gone wrong; any other notice is `quiet`. */
const NoticeBanner = ({ text, quiet = false }) => {
  const palette = usePalette();
  const [ground, tone] = quiet ? ['hairline', 'text'] : ['notice', 'onNotice'];
  return (
    <Banner
      visible
      elevation={0}
      style={[styles.banner, { backgroundColor: palette[ground] }]}
      contentStyle={styles.content}
    >
      <AppText size={TYPE.chip} tone={tone} maxFontSizeMultiplier={1.5}>
        {text}
      </AppText>
    </Banner>
  );
};

const styles = StyleSheet.create({
  banner: { borderRadius: CORNER.card, overflow: 'hidden' },
  // Paper leaves room for a row of actions, which would cost the rider map.
  content: { marginTop: -11, marginBottom: -3 },
});

export default NoticeBanner;
