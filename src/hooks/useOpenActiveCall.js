import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { SCREEN_NAMES } from '../constants';

/** Returns `(tab?) => void`, which returns to Active Call if it is in the stack, or pushes it. */
export default function useOpenActiveCall() {
  const navigation = useNavigation();

  return useCallback(
    (tab) => navigation.navigate(SCREEN_NAMES.activeCall, { tab }, { pop: true }),
    [navigation],
  );
}
