// A face only draws, and react-native-web's own View and Text set up touch and layout handling too.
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
