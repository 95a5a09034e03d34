// Finds what a rider sees. Testing Library finds what a screen reader reaches, which is less.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const hidesItsChildren = ({ type, props }) =>
  typeof type === 'string' &&
  (StyleSheet.flatten(props.style)?.display === 'none' ||
    (props['aria-hidden'] && props.testID !== 'backdrop'));

const isInSight = (element) =>
  !element || (!hidesItsChildren(element) && isInSight(element.parent));

export const allInSight = (testID) =>
  screen.queryAllByTestId(testID, { includeHiddenElements: true }).filter(isInSight);

export const getInSight = (testID) => {
  const found = allInSight(testID);
  if (found.length !== 1)
    throw new Error(`${found.length} elements in sight have the id ${testID}.`);
  return found[0];
};
