import { createContext, use } from 'react';

const SHARED = {
  accent: '#FCC014',
  onAccent: '#000000',
  headerGradient: ['#FFD700', '#FFA500'],
  launchGround: '#0F0F1A',
  rider: '#2563EB',
  riderHalo: 'rgba(37, 99, 235, 0.2)',
  riderHaloEdge: 'rgba(37, 99, 235, 0.45)',
  markerEdge: '#FFFFFF',
  staleFill: '#6B7280',
  toast: '#252540',
  onToast: '#FFFFFF',
};

export const PALETTES = {
  light: {
    ...SHARED,
    scheme: 'light',
    page: '#FFFFFF',
    card: '#FFFFFF',
    raised: '#F8F9FA',
    text: '#1A1A2E',
    secondary: '#6B7280',
    hairline: '#E5E7EB',
    chipOn: '#000000',
    onChipOn: '#FFFFFF',
    chipOff: '#F3F4F6',
    onChipOff: '#4B5563',
    notice: '#FEF3C7',
    onNotice: '#92400E',
    good: '#10B981',
    bad: '#EF4444',
    cluster: '#33335C',
    speckEdge: '#B4BAC4',
    mapGround: '#F1F2F4',
    mapGrid: '#E5E7EB',
    ring: '#E3AD12',
  },
  dark: {
    ...SHARED,
    scheme: 'dark',
    page: '#0F0F1A',
    card: '#1A1A2E',
    raised: '#252540',
    text: '#FFFFFF',
    secondary: '#A0AEC0',
    hairline: '#2D3748',
    chipOn: '#FFFFFF',
    onChipOn: '#000000',
    chipOff: '#2D3748',
    onChipOff: '#A0AEC0',
    notice: '#78350F',
    onNotice: '#FDE68A',
    good: '#34D399',
    bad: '#F87171',
    cluster: '#4A4A7D',
    speckEdge: '#4A5568',
    mapGround: '#0F0F1A',
    mapGrid: '#1A1A2E',
    ring: '#FCC014',
  },
};

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => use(PaletteContext);

/** Black or white, whichever reads better on a "#rrggbb" colour. */
export const inkOn = (colour) => {
  const channel = (at) => (parseInt(colour.slice(at, at + 2), 16) / 255) ** 2.2;
  const luminance = 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
  return luminance > 0.18 ? '#000000' : '#FFFFFF';
};
