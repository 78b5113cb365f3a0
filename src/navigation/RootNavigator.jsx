import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Portal} from 'react-native-paper';
import {useSelector} from 'react-redux';

import PostOverlayProvider from '../components/post/PostOverlayProvider';
import Toast from '../components/Toast';
import {selectSessionStatus} from '../store/session/slice';
import {colors} from '../theme';
import {renderScreenLayout} from './screenLayout';
import {linking, listScreens} from './screens';

const Stack = createNativeStackNavigator();

const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.divider,
    notification: colors.danger,
  },
};

export default function RootNavigator() {
  const sessionStatus = useSelector(selectSessionStatus);
  if (sessionStatus === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      {/* Sheets and dialogs mount in this host, under the toast. */}
      <Portal.Host>
        <PostOverlayProvider>
          <Stack.Navigator
            screenOptions={{headerShown: false}}
            screenLayout={renderScreenLayout}
            // A link that arrived while signed out opens after sign-in.
            UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
            {listScreens(sessionStatus).map(({name, component, options}) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={options}
              />
            ))}
          </Stack.Navigator>
        </PostOverlayProvider>
      </Portal.Host>
      <Toast />
    </NavigationContainer>
  );
}
