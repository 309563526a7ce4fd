import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useViewer } from "../../store/session/signIn";
import { RADIUS, SPACE, TARGET } from "../../theme";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { IconButton } from "../ui/buttons";
import { Column, Row } from "../ui/layout";
import { Tappable } from "../ui/Tappable";
import { usePalette } from "../ui/themed";

/** After a deep link there is nothing to go back to, so it leads to the Dashboard. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export interface HeadingProps {
  title: string;
  subtitle?: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
}

interface PageHeadingProps extends HeadingProps {
  /** A pushed page has a back button, and a tab has the avatar instead. */
  onBack?: () => void;
  onGradient?: boolean;
}

function ProfileButton(): ReactElement {
  const backgroundColor = usePalette().card;
  return (
    <Tappable
      aria-label="Profile"
      style={[styles.profile, { backgroundColor }]}
      onPress={() => router.push("/profile")}
    >
      <Avatar name={useViewer().displayName} size={TARGET} />
    </Tappable>
  );
}

export function PageHeading({
  title,
  subtitle,
  actions,
  onBack,
  onGradient,
}: PageHeadingProps): ReactElement {
  return (
    <Row style={styles.heading}>
      {onBack && (
        <IconButton
          kind={onGradient ? "onHeader" : "secondary"}
          icon="arrow-left"
          label="Back"
          style={styles.back}
          onPress={onBack}
        />
      )}
      <Column gap="hair" grow>
        <AppText
          kind={onBack ? "pageTitle" : "title"}
          tone={onGradient ? "onHeader" : "text"}
          role="heading"
          numberOfLines={2}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText kind="small" tone={onGradient ? "onHeaderQuiet" : "quiet"} numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {actions}
      {!onBack && <ProfileButton />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACE.md },
  back: { marginRight: SPACE.xs },
  profile: { borderRadius: RADIUS.round },
});
