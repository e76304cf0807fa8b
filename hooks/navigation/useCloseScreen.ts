import { StackActions, useRoute } from "@react-navigation/native";
import { useAppNavigation } from "./useAppNavigation";

/**
 * Returns a function that removes the calling screen from the stack, if it is still there.
 * `goBack` removes the top screen, which can be another one after an `await`.
 */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  const { key } = useRoute();

  return () => {
    const stack = navigation.getState();
    if (!stack.routes.some((route) => route.key === key)) return;
    navigation.dispatch({ ...StackActions.pop(), source: key, target: stack.key });
  };
}
