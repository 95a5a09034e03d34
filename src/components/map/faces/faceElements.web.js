// A face only draws, and react-native-web's own View and Text handle touch and layout, and convert
// each colour. Android without a key draws these in its web view. With bare elements the densest
// map is redrawn in 59 ms, against 76, before any slowing of the CPU.
import { cloneElement, use } from 'react';
import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import { TextZoom } from '../../common/textZoom';
import { FACE_TYPE } from './faceType';

export const FaceBox = ({ fill, style, children }) => {
  const box = createElement('div', { style: [styles.box, style], children });
  return cloneElement(box, { style: { ...box.props.style, backgroundColor: fill } });
};

export const FaceText = ({ size, line, colour, children }) => {
  const zoom = use(TextZoom);
  const lineHeight = line && `${line / zoom}px`;
  return <span style={{ fontSize: size / zoom, lineHeight, color: colour }}>{children}</span>;
};

const styles = StyleSheet.create({
  box: {
    // Its text inherits this.
    ...FACE_TYPE,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minHeight: 0,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 0,
  },
});
