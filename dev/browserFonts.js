import {Inter_400Regular} from '@expo-google-fonts/inter/400Regular';
import {Nunito_600SemiBold} from '@expo-google-fonts/nunito/600SemiBold';
import {Nunito_800ExtraBold} from '@expo-google-fonts/nunito/800ExtraBold';
import lucide from 'lucide-static/font/lucide.ttf';

/** A phone build embeds these through the expo-font config plugin. */
export const BROWSER_FONTS = {
  Inter_400Regular,
  Nunito_600SemiBold,
  Nunito_800ExtraBold,
  lucide,
};
