import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {PaperProvider} from 'react-native-paper';
import {Provider as StoreProvider} from 'react-redux';

import Icon from './src/components/Icon';
import {DeviceContext} from './src/device/DeviceContext';
import RootNavigator from './src/navigation/RootNavigator';
import {createStore} from './src/store/createStore';
import {paperTheme} from './src/theme';

const paperSettings = {icon: props => <Icon {...props} />};

/** @param device The platform's adapters: see src/device/DeviceContext.js. */
export default function App({device}) {
  const [{store, startSagas}] = useState(() => createStore(device));
  useEffect(startSagas, [startSagas]);

  return (
    <GestureHandlerRootView>
      <DeviceContext value={device}>
        <StoreProvider store={store}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PaperProvider theme={paperTheme} settings={paperSettings}>
                <StatusBar barStyle="dark-content" />
                <RootNavigator />
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}
