import { router } from "expo-router";
import { type ReactElement, type ReactNode, memo, useContext } from "react";
import { StyleSheet } from "react-native";
import { inThousands } from "../../../domain/text";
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
  /** How long the page's list is, straight after the title. */
  count?: { figure: number; spoken: string };
  /** Buttons beside the title. A phone's tab has room for one. */
  actions?: ReactNode;
}

function Title({ title, count, isTab }: HeadingProps & { isTab?: boolean }): ReactElement {
  return (
    <Row grow={isTab} style={styles.title}>
      <AppText kind={isTab ? "title" : "pageTitle"} role="heading" numberOfLines={isTab ? 1 : 2}>
        {title}
      </AppText>
      {count && (
        <AppText
          kind="strong"
          tone="quiet"
          role="heading"
          aria-level={2}
          aria-label={count.spoken}
          style={styles.count}
        >
          {inThousands(count.figure)}
        </AppText>
      )}
    </Row>
  );
}

function TabHeading({ subtitle, actions, ...title }: HeadingProps): ReactElement {
  return (
    <Gutters style={styles.heading}>
      <Row>
        <Title isTab {...title} />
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
export const PageHeading = memo(function PageHeading({
  onBack,
  ...heading
}: HeadingProps & { onBack?: () => void }): ReactElement {
  const inPane = useInPane();
  if (!onBack) return <TabHeading {...heading} />;
  const { subtitle, actions, ...title } = heading;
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
          <Title {...title} />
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
});

const styles = StyleSheet.create({
  heading: { paddingVertical: 6 },
  title: { alignItems: "baseline" },
  count: { flexShrink: 0 },
  // The arrow itself lines up with the cards under it.
  back: { marginLeft: -SPACE.md, marginRight: -SPACE.xs },
});
