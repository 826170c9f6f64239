import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { tabAddresses, type Destination, type ParamsOf, type ScreenName } from '@/types/addresses';

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ParamsOf<Name> };
}

export interface Go {
  to(...destination: Destination): void;
  /** Goes there in place of this screen, so that Back skips it. */
  instead(...destination: Destination): void;
  back(): void;
}

export const tabsRouteName = 'Tabs';

export function actionFor(...[name, params]: Destination): NavigationAction {
  return name in tabAddresses
    ? CommonActions.navigate(tabsRouteName, { screen: name, params }, { pop: true })
    : CommonActions.navigate(name, params);
}

export function useGo(): Go {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      to: (...destination) => navigation.dispatch(actionFor(...destination)),
      instead(...destination) {
        const [name, params] = destination;
        navigation.dispatch(
          name in tabAddresses
            ? StackActions.popTo(tabsRouteName, { screen: name, params })
            : StackActions.replace(name, params),
        );
      },
      back: () => navigation.goBack(),
    }),
    [navigation],
  );
}
