import { useRef } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import RoundButton from '../../components/common/RoundButton';
import { t } from '../../i18n';
import { REGULAR } from '../../theme/fonts';
import { CORNER, EDGE, ROUND, SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import SampleLabel from '../shared/SampleLabel';

const FindBar = ({ text, typing, onChange, onBack }) => {
  const palette = usePalette();
  const input = useRef(null);
  const clear = () => {
    onChange('');
    input.current.focus();
  };
  return (
    <View style={[styles.bar, { borderColor: palette.hairline }]}>
      <RoundButton flat testID="back" icon="arrow-back" label={t('back')} onPress={onBack} />
      <View style={[styles.field, { backgroundColor: palette.chipOff }]}>
        <TextInput
          ref={input}
          testID="find-input"
          role="searchbox"
          aria-label={t('find')}
          placeholder={t('find')}
          placeholderTextColor={palette.onChipOff}
          value={text}
          onChangeText={onChange}
          autoFocus={typing}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={1.5}
          style={[styles.input, { color: palette.text }]}
        />
        {text ? (
          <RoundButton
            flat
            testID="find-clear"
            icon="close-circle"
            tone="secondary"
            label={t('clear_text')}
            onPress={clear}
          />
        ) : null}
        <SampleLabel onEdge />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACE.tight,
    paddingTop: SPACE.cosy,
    paddingBottom: SPACE.snug,
    paddingLeft: SPACE.tight,
    paddingRight: EDGE,
    borderBottomWidth: 1,
  },
  field: { flex: 1, height: ROUND, flexDirection: 'row', borderRadius: CORNER.pill },
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: SPACE.roomy,
    fontFamily: REGULAR,
    fontSize: TYPE.lead,
    ...Platform.select({ web: { outlineStyle: 'none' } }),
  },
});

export default FindBar;
