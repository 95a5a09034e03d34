import { StyleSheet, View } from 'react-native';
import { Banner } from 'react-native-paper';
import { usePalette } from '../../theme/palette';
import AppText from './AppText';
import Tappable from './Tappable';

const NoticeBanner = ({ text, onPress }) => {
  const palette = usePalette();
  const Holder = onPress ? Tappable : View;
  return (
    <Holder onPress={onPress}>
      <Banner
        visible
        elevation={0}
        style={[styles.banner, { backgroundColor: palette.notice }]}
        contentStyle={styles.content}
      >
        <AppText bold={Boolean(onPress)} size={13} tone="onNotice" maxFontSizeMultiplier={1.5}>
          {text}
        </AppText>
      </Banner>
    </Holder>
  );
};

const styles = StyleSheet.create({
  banner: { borderRadius: 16, overflow: 'hidden' },
  // Paper leaves room for a row of actions, which would cost the rider map.
  content: { marginTop: -11, marginBottom: -3 },
});

export default NoticeBanner;
