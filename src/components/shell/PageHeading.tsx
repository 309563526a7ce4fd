import { router } from "expo-router";
import { type ReactElement, type ReactNode, useContext } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/buttons";
import { Column, Row } from "../ui/layout";
import { Gutters } from "../ui/pageParts";
import { HeadingButtons } from "./HeadingButtons";
import { ClosePane, useInPane } from "./ListBesideDetail";

/** After a deep link there is nothing to go back to, so it leads to the Dashboard. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** For a page that may be drawn beside a list, where leaving it means closing that pane. */
export function useLeavePage(): () => void {
  return useContext(ClosePane) ?? goBack;
}

export interface HeadingProps {
  title: string;
  subtitle?: string;
  /** Buttons beside the title. A phone's tab has room for one. */
  actions?: ReactNode;
}

function TabHeading({ title, subtitle, actions }: HeadingProps): ReactElement {
  return (
    <Gutters style={styles.heading}>
      <Row>
        <AppText kind="title" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {actions}
        <HeadingButtons />
      </Row>
      {!!subtitle && (
        <AppText kind="small" tone="quiet">
          {subtitle}
        </AppText>
      )}
    </Gutters>
  );
}

/** A pushed page has a back button, and a tab has the avatar instead. */
export function PageHeading({
  onBack,
  ...heading
}: HeadingProps & { onBack?: () => void }): ReactElement {
  const inPane = useInPane();
  if (!onBack) return <TabHeading {...heading} />;
  const { title, subtitle, actions } = heading;
  return (
    <Gutters style={styles.heading}>
      <Row>
        <IconButton
          kind="plain"
          icon={inPane ? "x" : "arrow-left"}
          label={inPane ? "Close details" : "Back"}
          style={styles.back}
          onPress={onBack}
        />
        <Column gap="hair" grow>
          <AppText kind="pageTitle" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText kind="small" tone="quiet" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {actions}
      </Row>
    </Gutters>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.sm, paddingBottom: 6 },
  title: { flex: 1 },
  // The arrow itself lines up with the cards under it.
  back: { marginLeft: -SPACE.md, marginRight: -SPACE.xs },
});
