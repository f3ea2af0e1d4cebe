import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that closes the screen after a save. The user can leave while the save is
 * running, and `navigation.goBack` would then close the screen below.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
