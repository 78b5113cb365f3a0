import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';

import OverlayHost from '../components/OverlayHost';
import PostOverlayProvider from '../components/post/PostOverlayProvider';
import {selectSessionStatus} from '../store/session/slice';
import {colors} from '../theme';
import {renderScreenLayout} from './screenLayout';
import {listScreens} from './screens';
import {useLinkingOptions} from './useLinkingOptions';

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
  const linking = useLinkingOptions(sessionStatus === 'signedIn');
  if (sessionStatus === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <OverlayHost>
        <PostOverlayProvider>
          <Stack.Navigator
            screenOptions={{headerShown: false}}
            screenLayout={renderScreenLayout}
            // The link that launched a signed-out app opens after sign-in.
            UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
            {listScreens(sessionStatus).map(({name, component, options}) => (
              <Stack.Screen
                key={name}
                name={name}
                // Closes a screen that two statuses share, which would remain alone.
                navigationKey={sessionStatus}
                component={component}
                options={options}
              />
            ))}
          </Stack.Navigator>
        </PostOverlayProvider>
      </OverlayHost>
    </NavigationContainer>
  );
}
