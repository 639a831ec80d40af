import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

void SplashScreen.preventAutoHideAsync();

/** Keeps the native splash screen until this component mounts with the first screen. */
export function SplashDismissal(): null {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return null;
}
