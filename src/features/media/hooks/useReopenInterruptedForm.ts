import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { reportCrash } from '@/utils/crashReporting';

import { loadInterruptedRoute } from '../services/interruptedPick';

/** Returns to the form that was open when Android killed the app behind the camera or gallery. */
export function useReopenInterruptedForm(): void {
  const navigation = useNavigation();
  useEffect(() => {
    loadInterruptedRoute()
      .then((route) => {
        if (route) navigation.dispatch(CommonActions.navigate(route.name, route.params));
      })
      .catch(reportCrash);
  }, [navigation]);
}
