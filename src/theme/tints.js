import { StyleSheet } from 'react-native';

// In a browser a declared style costs far less than an inline one, so each is declared once.
const declaredOnce = (describe) => {
  const known = new Map();
  return (value) => {
    if (!known.has(value)) known.set(value, StyleSheet.create({ one: describe(value) }).one);
    return known.get(value);
  };
};

export const inked = declaredOnce((color) => ({ color }));
export const filled = declaredOnce((backgroundColor) => ({ backgroundColor }));
export const edged = declaredOnce((borderColor) => ({ borderColor }));
export const freelySized = declaredOnce((fontSize) => ({ fontSize }));
export const sized = declaredOnce((size) => ({
  fontSize: size,
  lineHeight: Math.round(size * 1.4),
}));
