import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontFamilies = {
  body: 'Inter_400Regular',
  bodyStrong: 'Inter_600SemiBold',
  heading: 'Nunito_700Bold',
  display: 'Nunito_800ExtraBold',
} as const;

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  ...Ionicons.font,
};
