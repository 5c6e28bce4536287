import { PressStart2P_400Regular } from '@expo-google-fonts/press-start-2p/400Regular';
import { Tiny5_400Regular } from '@expo-google-fonts/tiny5/400Regular';
import { loadAsync } from 'expo-font';
import { fonts } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({ [fonts.display]: PressStart2P_400Regular, [fonts.label]: Tiny5_400Regular });
}
