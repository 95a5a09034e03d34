import { StatusBar } from 'expo-status-bar';
import { StrictMode, useState } from 'react';
import { Platform, StyleSheet, View, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import CrashBoundary from './src/components/common/CrashBoundary';
import { noteTouch } from './src/components/common/doubleTap';
import Glyph from './src/components/common/Glyph';
import { forgetFetchedData } from './src/device/storage';
import { followDeviceLanguage } from './src/i18n';
import RootStack from './src/navigation/RootStack';
import AppStateProvider from './src/state/AppStateProvider';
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
    <StrictMode>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={PAPER_THEMES[scheme]} settings={PAPER_SETTINGS}>
          <StatusBar style="auto" />
          <PaletteContext value={PALETTES[scheme]}>
            <View testID="app" style={styles.page} onStartShouldSetResponderCapture={noteTouch}>
              <CrashBoundary beforeStartingAgain={forgetFetchedData}>
                <AppStateProvider>
                  <RootStack />
                </AppStateProvider>
              </CrashBoundary>
            </View>
          </PaletteContext>
        </PaperProvider>
      </SafeAreaProvider>
    </StrictMode>
  );
};

const styles = StyleSheet.create({ page: { flex: 1 } });

export default App;
