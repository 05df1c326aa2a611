import { useEffect, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

/** Makes a sheet behave as a modal: Android's Back button closes it. */
export function useModal(_sheet: RefObject<View | null>, onClose: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
}
