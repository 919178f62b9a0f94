import type {
  NavigationAction,
  ParamListBase,
  Router,
  TabNavigationState,
} from '@react-navigation/native';
import { TAB_NAMES } from './tabs';

/** Adds REPLACE to the tab router, and resets the history to [Home, selected tab] on tab selection. */
export function createStackRouter<
  State extends TabNavigationState<ParamListBase>,
  Action extends NavigationAction,
>(tabRouter: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isReplace = action.type === 'REPLACE';
      const nextState = tabRouter.getStateForAction(
        isReplace ? { ...state, history: state.history.slice(0, -1) } : state,
        isReplace ? { ...action, type: 'NAVIGATE' } : action,
        options,
      ) as State | null;
      if (nextState === null || nextState.index >= TAB_NAMES.length) return nextState;
      const historyRoutes = nextState.routes.filter(
        (_route, index) => index === 0 || index === nextState.index,
      );
      return { ...nextState, history: historyRoutes.map(({ key }) => ({ type: 'route', key })) };
    },
  };
}
