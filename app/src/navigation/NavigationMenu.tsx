import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SideMenu } from '../components/SideMenu/SideMenu';
import { SignOutDialog } from '../components/SignOutDialog/SignOutDialog';
import { ROUTE_ICONS } from '../global/routeIcons';
import type { RootStackParamList, RouteName } from '../global/routes';
import { useSession } from '../services/session/useSession';

const MENU_ROUTES = [
  'Home',
  'Transactions',
  'EarningsCalendar',
  'Analytics',
  'Deductions',
  'Statement',
  'PayoutCards',
  'Profile',
] as const satisfies RouteName[];

const MENU_KEY_PREFIX = 'menu/';

/** A screen opened from the menu keeps the menu button. Opened from a link, it has a back button. */
export function isOpenedFromMenu(route: { key: string }): boolean {
  return route.key.startsWith(MENU_KEY_PREFIX);
}

interface NavigationMenuProps {
  navigation: NavigationContainerRef<RootStackParamList>;
  isVisible: boolean;
  activeRouteName: string | undefined;
  employerName: string | undefined;
  onDismiss: () => void;
}

export function NavigationMenu({
  navigation,
  isVisible,
  activeRouteName,
  employerName,
  onDismiss,
}: NavigationMenuProps): ReactElement {
  const { t } = useTranslation('shell');
  const { user } = useSession();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  /** Keeps only Home below the route, so that going back never retraces the menu choices. */
  function openRoute(name: RouteName): void {
    onDismiss();
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.slice(0, 1),
        ...(name === 'Home' ? [] : [{ name, key: MENU_KEY_PREFIX + name }]),
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  function confirmSignOut(): void {
    onDismiss();
    setIsSignOutVisible(true);
  }

  return (
    <>
      <SideMenu
        isVisible={isVisible}
        name={user?.full_name}
        subtitle={employerName}
        items={MENU_ROUTES.map((name) => ({
          label: t(`routes.${name}`),
          icon: ROUTE_ICONS[name],
          isActive: name === activeRouteName,
          onPress: () => openRoute(name),
        }))}
        onDismiss={onDismiss}
        onSignOut={confirmSignOut}
      />
      <SignOutDialog isVisible={isSignOutVisible} onDismiss={() => setIsSignOutVisible(false)} />
    </>
  );
}
