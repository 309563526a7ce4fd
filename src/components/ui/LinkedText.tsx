import type { ComponentProps, ReactElement } from "react";
import { Linking, Platform, Text } from "react-native";
import { splitAtLinks } from "../../lib/links";
import { showToast } from "../../store/toasts";
import { AppText } from "./AppText";
import { themedStyles } from "./themed";

/** On the web it is a real link, so that the keyboard and the browser's menu work on it. */
function linkProps(url: string): object {
  if (Platform.OS === "web") {
    return { href: url, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } };
  }
  const explain = (): unknown =>
    showToast({ tone: "danger", message: "This device has no browser to open the link with." });
  return { onPress: () => Linking.openURL(url).catch(explain) };
}

/** What someone wrote. It can be selected, and its web addresses open in the browser. */
export function LinkedText({
  children,
  ...rest
}: Omit<ComponentProps<typeof AppText>, "children"> & { children: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText selectable {...rest}>
      {splitAtLinks(children).map(({ text, url }, index) =>
        url ? (
          <Text key={index} role="link" style={styles.link} {...linkProps(url)}>
            {text}
          </Text>
        ) : (
          text
        )
      )}
    </AppText>
  );
}

const useStyles = themedStyles(palette => ({
  link: { color: palette.info, textDecorationLine: "underline" },
}));
