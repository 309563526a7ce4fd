import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import featherFont from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf";
import { FontDisplay } from "expo-font";
import { FONT, ICON_FONT } from "../../theme";

export const FONT_FILES = {
  [FONT.regular]: { uri: DMSans_400Regular, display: FontDisplay.SWAP },
  [FONT.semibold]: { uri: DMSans_600SemiBold, display: FontDisplay.SWAP },
  [FONT.bold]: { uri: DMSans_700Bold, display: FontDisplay.SWAP },
  [ICON_FONT]: { uri: featherFont, display: FontDisplay.BLOCK },
};
