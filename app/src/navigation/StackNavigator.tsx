import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createStackNavigator, type StackHeaderProps } from '@react-navigation/stack';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Header } from '../components/Header/Header';
import type { RootStackParamList, RouteName } from '../global/routes';
import { colors } from '../global/theme';
import { useAccount } from '../services/account/useAccount';
import { useSession } from '../services/session/useSession';
import { listAvailableRoutes } from './listAvailableRoutes';
import { isOpenedFromMenu, NavigationMenu } from './NavigationMenu';
import { SCREEN_COMPONENTS } from './screenComponents';

const Stack = createStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

function renderScreen<Name extends RouteName>(name: Name): ReactElement {
  return <Stack.Screen key={name} name={name} component={SCREEN_COMPONENTS[name]} />;
}

export function StackNavigator(): ReactElement {
  const { t } = useTranslation('shell');
  const session = useSession();
  // This observer also keeps the account live, and the history current, on every screen.
  const account = useAccount().data;
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const isMotionReduced = useReducedMotion();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [menuRouteName, setMenuRouteName] = useState<string>();
  const closeMenu = useCallback(() => setIsMenuVisible(false), []);

  function renderHeader({ navigation, route, options, back }: StackHeaderProps): ReactElement {
    const isTopLevel = !back || isOpenedFromMenu(route);

    function openMenu(): void {
      setMenuRouteName(route.name);
      setIsMenuVisible(true);
    }

    return (
      <Header
        title={options.title ?? route.name}
        onBackPress={isTopLevel ? undefined : navigation.goBack}
        onMenuPress={session.state === 'linked' ? openMenu : undefined}
        onProfilePress={
          isTopLevel && route.name !== 'Profile' ? () => navigation.navigate('Profile') : undefined
        }
      />
    );
  }

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
      <View aria-hidden={isMenuVisible} style={styles.fill}>
        <Stack.Navigator
          screenOptions={({ route }) => ({
            title: t(`routes.${route.name}`),
            header: renderHeader,
            headerMode: 'screen',
            headerShown: route.name !== 'SignIn',
            cardStyle: styles.fill,
            ...(isMotionReduced && { animation: 'none' }),
          })}
        >
          {listAvailableRoutes(session, account?.employment.status).map(renderScreen)}
        </Stack.Navigator>
      </View>
      {session.state === 'linked' && (
        <NavigationMenu
          navigation={navigationRef}
          isVisible={isMenuVisible}
          activeRouteName={menuRouteName}
          employerName={account?.employer.name}
          onDismiss={closeMenu}
        />
      )}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
