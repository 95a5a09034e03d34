import { useDeferredValue, useEffect, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enterFind } from '../../state/acts/finding';
import { callOffTrip } from '../../state/acts/travelling';
import { useAct } from '../../state/hooks';
import { EDGE } from '../../theme/metrics';
import FootToast from '../shared/FootToast';
import CityList from './CityList';
import FindBar from './FindBar';
import Matches from './Matches';
import RecentPlaces from './RecentPlaces';
import { useNameIndexes } from './useNameIndexes';

/** `typing` opens it with the keyboard. With `kinds`, it lists only the cities that have them. */
const FindPlaceScreen = ({ navigation, route }) => {
  const { typing = false, kinds } = route.params ?? {};
  const act = useAct();
  const { top, bottom } = useSafeAreaInsets();
  const [text, setText] = useState('');
  const sought = useDeferredValue(text).trim();
  const indexes = useNameIndexes();

  useEffect(() => {
    act(enterFind);
    return () => act(callOffTrip);
  }, [act]);

  const toMap = () => navigation.popTo('Home');
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <FindBar text={text} typing={typing} onChange={setText} onBack={navigation.goBack} />
      <ScrollView
        testID="found"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + EDGE }}
      >
        {sought ? (
          <Matches text={sought} indexes={indexes} onArrive={toMap} />
        ) : (
          <>
            {kinds ? null : <RecentPlaces onArrive={toMap} />}
            <CityList kinds={kinds} onArrive={toMap} />
          </>
        )}
      </ScrollView>
      <FootToast />
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({ page: { flex: 1 } });

export default FindPlaceScreen;
