import { PressStart2P_400Regular } from '@expo-google-fonts/press-start-2p/400Regular';
import { loadAsync } from 'expo-font';
import tavernLabel from '../../assets/fonts/TavernLabel.otf';
import { fonts } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({ [fonts.display]: PressStart2P_400Regular, [fonts.label]: tavernLabel });
}
