import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import Feather from "@expo/vector-icons/Feather";
import { FontDisplay } from "expo-font";
import { FONT } from "../../theme";

const ICON_FONT = Feather.getFontFamily();

export const FONT_FILES = {
  [FONT.regular]: { uri: DMSans_400Regular, display: FontDisplay.SWAP },
  [FONT.semibold]: { uri: DMSans_600SemiBold, display: FontDisplay.SWAP },
  [FONT.bold]: { uri: DMSans_700Bold, display: FontDisplay.SWAP },
  [ICON_FONT]: { uri: Feather.font[ICON_FONT], display: FontDisplay.BLOCK },
};
