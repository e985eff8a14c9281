import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** An overlay draws above the navigator, so it would cover a screen that a notification opens. */
export function useCloseOnBlur(isVisible: boolean, onClose: () => void): void {
  // Undefined inside a sheet, which renders outside every screen.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (isVisible) return navigation?.addListener('blur', () => onClose());
  }, [isVisible, navigation, onClose]);
}
