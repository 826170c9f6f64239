import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';
import { Platform } from 'react-native';

type Stack = StackNavigationState<ParamListBase>;

/**
 * React Navigation adds an entry to the browser's history when a navigator's own history grows, and
 * goes back when it shrinks. Going on from a page to a tab shrinks the stack, so Back would skip
 * the page. Such a step therefore counts two more: Back undoes a difference of one by popping,
 * and any other by restoring the screens as they were.
 */
function countingEveryStep<Action extends NavigationAction>(
  stack: Router<Stack, Action>,
): Partial<Router<Stack, Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = stack.getStateForAction(state, action, options);
      if (next?.stale !== false || next === state || action.type === 'RESET') return next;
      const growth = next.index - state.index;
      const leavesPage = action.type === 'NAVIGATE' && state.index > 0 && growth <= 0;
      const length = (state.history ?? state.routes).length + (leavesPage ? 2 : growth);
      return { ...next, history: Array.from({ length }) };
    },
  };
}

/** In a browser, Back returns to whatever was on screen before. A phone's Back climbs the stack. */
export const pagesRouter = Platform.OS === 'web' ? countingEveryStep : undefined;
export const tabsBackBehavior = Platform.OS === 'web' ? 'fullHistory' : 'history';
