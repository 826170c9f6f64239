import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type NavigationState,
  type RouterFactory,
} from '@react-navigation/native';
import { useDeferredValue, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlainView } from '@/components/primitives/Plain';

// The phone's navigators bring headers, animations and measuring, none of which the web app shows.
// They add 22 KB to the script before the first screen (`npm run bench -- twins`).

interface SceneProps {
  isCurrent: boolean;
  /** Otherwise it is drawn soon after the current one, so that Back leads to it also offline. */
  waitsToBeOpened: boolean;
  children: ReactNode;
}

/** Once left it stays as it was, out of sight and of the keyboard's reach. */
function Scene({ isCurrent, waitsToBeOpened, children }: SceneProps): ReactNode {
  const isDue = useDeferredValue(!waitsToBeOpened, false) || isCurrent;
  const [isDrawn, setIsDrawn] = useState(isDue);
  if (isDue && !isDrawn) setIsDrawn(true);
  return (
    isDrawn && (
      <PlainView aria-hidden={!isCurrent} style={isCurrent ? styles.current : styles.left}>
        {children}
      </PlainView>
    )
  );
}

type Router = RouterFactory<NavigationState, never, object>;

/** The phone's twin types the props. These take the same, and leave aside what they do not draw. */
type Navigator = Record<'Navigator' | 'Screen', ComponentType<Record<string, unknown>>>;

function navigatorOf(router: Router): Navigator {
  function Scenes({
    tabBar,
    ...options
  }: {
    tabBar?: () => ReactNode;
    children: ReactNode;
  }): ReactNode {
    const { state, descriptors, NavigationContent } = useNavigationBuilder(router, options);
    return (
      <NavigationContent>
        {state.routes.map(({ key }, index) => (
          <Scene key={key} isCurrent={index === state.index} waitsToBeOpened={state.type === 'tab'}>
            {descriptors[key]?.render()}
          </Scene>
        ))}
        {tabBar?.()}
      </NavigationContent>
    );
  }
  return createNavigatorFactory(Scenes)();
}

export const Pages = navigatorOf(StackRouter as unknown as Router);
export const Tabs = navigatorOf(TabRouter as unknown as Router);

const styles = StyleSheet.create({
  current: { flex: 1, overflow: 'hidden' },
  left: { display: 'none' },
});
