import { Manrope_400Regular } from "@expo-google-fonts/manrope/400Regular";
import { Manrope_600SemiBold } from "@expo-google-fonts/manrope/600SemiBold";
import { Manrope_800ExtraBold } from "@expo-google-fonts/manrope/800ExtraBold";
import Feather from "@expo/vector-icons/Feather";
import { FontDisplay } from "expo-font";
import { FONT } from "../../theme";

const ICON_FONT = Feather.getFontFamily();

export const FONT_FILES = {
  [FONT.regular]: { uri: Manrope_400Regular, display: FontDisplay.SWAP },
  [FONT.semibold]: { uri: Manrope_600SemiBold, display: FontDisplay.SWAP },
  [FONT.bold]: { uri: Manrope_800ExtraBold, display: FontDisplay.SWAP },
  [ICON_FONT]: { uri: Feather.font[ICON_FONT], display: FontDisplay.BLOCK },
};
