import { Geologica_400Regular } from '@expo-google-fonts/geologica/400Regular';
import { Geologica_600SemiBold } from '@expo-google-fonts/geologica/600SemiBold';
import { Tektur_700Bold } from '@expo-google-fonts/tektur/700Bold';

/** Both families cover all 13 languages. Importing by weight ships only these files. */
export const FONTS = {
  Geologica_400Regular,
  Geologica_600SemiBold,
  Tektur_700Bold,
};
