import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontFamily = { regular: 'JetBrainsMono-Regular', bold: 'JetBrainsMono-Bold' };

export const fontAssets = {
  [fontFamily.regular]: JetBrainsMono_400Regular,
  [fontFamily.bold]: JetBrainsMono_700Bold,
  ...Ionicons.font,
};
