import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

const CLOSING_ACTION_TYPES = ['GO_BACK', 'POP', 'POP_TO', 'REPLACE'];

/** A form that was left while it saved must not close the screen that is showing by then. */
export function ignoreClosedScreens<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isFromClosedScreen =
        action.source !== undefined && !state.routes.some(({ key }) => key === action.source);
      return isFromClosedScreen && CLOSING_ACTION_TYPES.includes(action.type)
        ? state
        : router.getStateForAction(state, action, options);
    },
  };
}
