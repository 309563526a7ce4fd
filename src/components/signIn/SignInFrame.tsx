import type { ReactElement, ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { GradientHeader } from "../ui/GradientHeader";
import { Icon } from "../ui/Icon";
import { Column, RaisedCard, Row } from "../ui/layout";
import { Gutters } from "../ui/pageParts";
import { themedStyles } from "../ui/themed";
import { useLargeText } from "../ui/useLargeText";

interface SignInFrameProps {
  title: string;
  subtitle: string;
  /** The card's fields and buttons. */
  children: ReactNode;
  /** Under the card. */
  below?: ReactNode;
  scroller?: Ref<ScrollView>;
}

/** A card over the dark header, for every screen that a visitor can open. */
export function SignInFrame({
  title,
  subtitle,
  children,
  below,
  scroller,
}: SignInFrameProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + SPACE.xl }}
      >
        <GradientHeader style={styles.header}>
          <Gutters width="sheet">
            <Column gap="xl" style={styles.brand}>
              <Row gap="md">
                <View style={styles.mark}>
                  <Icon name="check-square" tone="onHeader" />
                </View>
                <AppText kind="heading" tone="onHeader">
                  Team Tasks
                </AppText>
              </Row>
              {/* With large text it would push the fields off the screen. */}
              {!useLargeText() && (
                <Column gap="sm">
                  <AppText kind="display" tone="onHeader">
                    {"The whole shift,\nin one place"}
                  </AppText>
                  <AppText kind="small" tone="onHeaderQuiet">
                    Tasks, issues and news for the warehouse floor.
                  </AppText>
                </Column>
              )}
            </Column>
          </Gutters>
        </GradientHeader>
        <Gutters width="sheet" style={styles.overlap}>
          <Column gap="xl">
            <RaisedCard gap="lg" style={styles.card}>
              <Column gap="xs">
                <AppText kind="title" role="heading">
                  {title}
                </AppText>
                <AppText kind="small" tone="quiet">
                  {subtitle}
                </AppText>
              </Column>
              {children}
            </RaisedCard>
            {below}
          </Column>
        </Gutters>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.canvas },
  statusBar: { backgroundColor: palette.headerGradient[0] },
  header: { paddingTop: SPACE.xl, paddingBottom: SPACE.xl + SPACE.xxl },
  brand: { paddingHorizontal: SPACE.sm },
  mark: { padding: 10, borderRadius: RADIUS.control, backgroundColor: palette.headerControl },
  overlap: { marginTop: -SPACE.xxl },
  card: { padding: SPACE.xl },
}));
