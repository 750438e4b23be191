import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '../../services/runtime';

/** Returns a function that replaces the first-launch screens with the tabs, for good. */
export function useFinishOnboarding(): () => void {
  const navigation = useNavigation();
  const { preferences } = useRuntime();
  return () => {
    void preferences.set({ ...preferences.get(), hasFinishedOnboarding: true });
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
