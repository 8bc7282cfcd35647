import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import JetBrainsMono_400Regular from '../../../assets/fonts/JetBrainsMono_400Regular.ttf';
import JetBrainsMono_500Medium from '../../../assets/fonts/JetBrainsMono_500Medium.ttf';
import JetBrainsMono_700Bold from '../../../assets/fonts/JetBrainsMono_700Bold.ttf';

/** The JetBrains Mono files have no ligatures for `::` or `->`: React Native cannot disable them. */
export const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono_400Regular,
  JetBrainsMono_500Medium,
  JetBrainsMono_700Bold,
};
