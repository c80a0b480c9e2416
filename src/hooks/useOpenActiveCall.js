import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { SCREEN_NAMES } from '../constants';

/** Returns a function that goes back to Active Call if it is in the stack, or pushes it. */
export default function useOpenActiveCall() {
  const navigation = useNavigation();

  return useCallback(
    () => navigation.navigate(SCREEN_NAMES.activeCall, undefined, { pop: true }),
    [navigation],
  );
}
