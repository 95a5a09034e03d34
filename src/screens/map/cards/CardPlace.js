import { Platform, StyleSheet, View } from 'react-native';
import { TYPE } from '../../../theme/metrics';
import CardText from './CardText';

// An exit's number and what follows it, as in "1번출구 앞", or else the last word or letters.
const TELLING_END = /\d+ ?번 ?(?:출구)?.{0,3}$|\S{1,3} \S$|\S{0,5}$/u;

/** The distance and the name. A long name is cut in its middle, since its end tells it apart. */
const CardPlace = ({ distance, name, tone }) => {
  const { index } = TELLING_END.exec(name);
  const type = { tone, size: TYPE.chip };
  return (
    <View style={styles.line}>
      <CardText {...type} bold style={styles.whole}>
        {distance ? `${distance} ` : ''}
      </CardText>
      <CardText {...type} style={styles.cut}>
        {name.slice(0, index)}
      </CardText>
      <CardText {...type} style={styles.whole}>
        {name.slice(index)}
      </CardText>
    </View>
  );
};

const KEEP_SPACES = Platform.select({ web: { whiteSpace: 'pre' } });

const styles = StyleSheet.create({
  line: { flexDirection: 'row', overflow: 'hidden' },
  whole: { ...KEEP_SPACES, flexShrink: 0 },
  cut: { ...KEEP_SPACES, flexShrink: 1 },
});

export default CardPlace;
