import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import CrashBoundary from './src/components/common/CrashBoundary';
import Glyph from './src/components/common/Glyph';
import { followDeviceLanguage } from './src/i18n';
import RootStack from './src/navigation/RootStack';
import AppModelProvider from './src/state/AppModelProvider';
import { PALETTES, PaletteContext } from './src/theme/palette';
import { PAPER_THEMES } from './src/theme/paperTheme';

const PAPER_SETTINGS = { icon: (props) => <Glyph {...props} /> };

const chooseLanguage = () => {
  const language = followDeviceLanguage();
  if (Platform.OS === 'web') document.documentElement.lang = language;
};

const App = () => {
  useState(chooseLanguage);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaperProvider theme={PAPER_THEMES[scheme]} settings={PAPER_SETTINGS}>
        <StatusBar style="auto" />
        <PaletteContext value={PALETTES[scheme]}>
          <CrashBoundary>
            <AppModelProvider>
              <RootStack />
            </AppModelProvider>
          </CrashBoundary>
        </PaletteContext>
      </PaperProvider>
    </SafeAreaProvider>
  );
};

export default App;
