// A face only draws, and react-native-web's own View and Text set up touch and layout handling too.
// Android without a key draws these in its web view. Bare elements redraw the densest map in 152 ms
// of a slow CPU, against 182.
import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';

export const View = ({ style, children }) =>
  createElement('div', { style: [styles.view, style], children });

export const Text = ({ style, children }) => createElement('span', { style, children });

const styles = StyleSheet.create({
  view: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minHeight: 0,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 0,
  },
});
