import {
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Questions } from '@/components/primitives/Questions';
import { Row, Stack } from '@/components/primitives/Stack';
import { Sidebar, TabBar, type NavItem } from '@/components/shell/NavBars';
import { useColors, useIsWide, useScheme } from '@/components/theme/useTheme';
import { watchNotificationTaps } from '@/helpers/device/push';
import { productName } from '@/helpers/format/labels';
import { useAccount } from '@/hooks/account';
import { takeFirstDestination } from '@/hooks/firstDestination';
import { actionFor, tabsRouteName } from '@/hooks/navigation';
import { usePushRegistration } from '@/hooks/notifications';
import { useTabCounts } from '@/hooks/tabCounts';
import { tabAddresses, type Destination, type ScreenName } from '@/types/addresses';
import type { Role } from '@/types/vocabulary';
import { caseKinds } from '../cases/caseKinds';
import { screensFor } from './allScreens';
import { pagesRouter, tabsBackBehavior } from './browserHistory';
import { linkingFor } from './linking';
import { Pages, Tabs } from './navigators';
import { sidebarFor, tabAbove, tabsFor } from './tabs';
import { UploadGuard } from './UploadGuard';

const preloadAfterMilliseconds = 1500;

/** Going to the page that is on top only swaps its id. Typing and questions must not carry over. */
function screenLayout(page: {
  route: { params?: { id?: string } };
  children: ReactNode;
}): ReactElement {
  return (
    <Questions key={page.route.params?.id}>
      <UploadGuard>{page.children}</UploadGuard>
    </Questions>
  );
}

/** Pages stack over the tabs. On a desk a sidebar replaces the tab bar, and stays beside pages. */
export function Navigator({ role }: { role: Role }): ReactNode {
  const { facility, radiologist } = useAccount();
  const isWide = useIsWide();
  const colors = useColors();
  const isDark = useScheme() === 'dark';
  const navigation = useNavigationContainerRef<ParamListBase>();
  const counts = useTabCounts();
  const { tabs, sidebar, pages, linking } = useMemo(
    () => ({
      tabs: tabsFor(role),
      sidebar: sidebarFor(role),
      pages: screensFor(role).filter(({ name }) => !(name in tabAddresses)),
      linking: linkingFor(role),
    }),
    [role],
  );
  const [currentTab, setCurrentTab] = useState<string>();

  // Once the first screen is up, so that the others open at once, also offline.
  useEffect(() => {
    // A timer each, so that a tap or a scroll never waits behind them all.
    const timers = screensFor(role).map(({ component }) =>
      setTimeout(() => void component.preload?.(), preloadAfterMilliseconds),
    );
    return () => timers.forEach(clearTimeout);
  }, [role]);

  usePushRegistration();
  const isReady = currentTab !== undefined;
  useEffect(() => {
    if (!isReady) return;
    const first = takeFirstDestination();
    if (first) navigation.dispatch(actionFor(...first));
    return watchNotificationTaps((address) => {
      const state = getStateFromPath(address, linking.config);
      const action = state && getActionFromState(state, linking.config);
      if (action) navigation.dispatch(action);
    });
  }, [isReady, linking, navigation]);

  // A page lies under the tab that it was opened from, also when Back returns to it from another.
  const tabsOfPages = useRef(new Map<string, string>());
  function noteTab(): void {
    const { key, name } = navigation.getCurrentRoute() ?? { key: '', name: '' };
    const tab = sidebar.some((entry) => entry.name === name)
      ? name
      : (tabsOfPages.current.get(key) ?? currentTab ?? tabAbove(name, sidebar) ?? '');
    tabsOfPages.current.set(key, tab);
    setCurrentTab(tab);
  }

  const shownCounts: Partial<Record<ScreenName, number>> = {
    ...counts,
    Cases: caseKinds.reduce((sum, { name }) => sum + (counts[name] ?? 0), 0),
    // This tab counts the agreements to sign, except where they have an entry of their own.
    Timesheets: (counts.Timesheets ?? 0) - (isWide ? (counts.Agreements ?? 0) : 0),
  };
  const items = (isWide ? sidebar : tabs).map(({ name, label, icon }): NavItem => ({
    label,
    icon,
    count: shownCounts[name] ?? 0,
    isCurrent: name === currentTab,
    onPress: () => navigation.dispatch(actionFor(...([name] as Destination))),
  }));

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.canvas },
      }}
      documentTitle={{ formatter: (options) => `${options?.title ?? 'Home'} · ${productName}` }}
      onReady={noteTab}
      onStateChange={noteTab}
    >
      <Row gap="none" align="stretch" grows>
        {isWide && (
          <Sidebar title={facility?.name ?? radiologist?.fullName ?? 'Operator'} items={items} />
        )}
        <Stack grows>
          <Pages.Navigator
            UNSTABLE_router={pagesRouter}
            screenOptions={{ headerShown: false }}
            screenLayout={screenLayout}
          >
            <Pages.Screen name={tabsRouteName}>
              {() => (
                <Tabs.Navigator
                  screenOptions={{ headerShown: false }}
                  screenLayout={screenLayout}
                  backBehavior={tabsBackBehavior}
                  tabBar={() => !isWide && <TabBar items={items} />}
                >
                  {tabs.map(({ name, title, component }) => (
                    <Tabs.Screen key={name} name={name} component={component} options={{ title }} />
                  ))}
                </Tabs.Navigator>
              )}
            </Pages.Screen>
            {pages.map(({ name, title, component }) => (
              <Pages.Screen key={name} name={name} component={component} options={{ title }} />
            ))}
          </Pages.Navigator>
        </Stack>
      </Row>
    </NavigationContainer>
  );
}
