import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../../theme";
import { PageToasts } from "../shell/pages";
import { Wordmark } from "../shell/Wordmark";
import { AppText } from "../ui/AppText";
import { Column, RaisedCard } from "../ui/layout";
import { ContentWidth, CoveredBottom, ScrollBody } from "../ui/pageParts";
import { Plate } from "../ui/Plate";
import { themedStyles } from "../ui/themed";
import { useLargeText } from "../ui/useLargeText";

interface SignInFrameProps {
  title: string;
  subtitle: string;
  /** The card's fields and buttons. */
  children: ReactNode;
  /** This is drawn under the card. */
  below?: ReactNode;
}

/** The plate and a card under it, for every screen that a visitor can open. */
export function SignInFrame({ title, subtitle, children, below }: SignInFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <ContentWidth value="sheet">
        <CoveredBottom value={useSafeAreaInsets().bottom}>
          <ScrollBody gap="md">
            <Plate style={styles.plate}>
              <Wordmark tone="onPlate" />
              {/* With large text it would push the fields off the screen. */}
              {!useLargeText() && (
                <Column gap="xs" style={styles.motto}>
                  <AppText kind="title" tone="onPlate">
                    {"The whole shift,\nin one place"}
                  </AppText>
                  <AppText kind="small" tone="onPlateQuiet">
                    Tasks, issues and news for the warehouse floor.
                  </AppText>
                </Column>
              )}
            </Plate>
            <RaisedCard gap="lg" style={styles.card}>
              <Column gap="hair">
                <AppText kind="headline" role="heading">
                  {title}
                </AppText>
                <AppText kind="small" tone="quiet">
                  {subtitle}
                </AppText>
              </Column>
              {children}
            </RaisedCard>
            {below}
          </ScrollBody>
        </CoveredBottom>
      </ContentWidth>
      <PageToasts />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.canvas },
  plate: { marginTop: SPACE.md, padding: SPACE.lg },
  motto: { padding: SPACE.xs, paddingTop: SPACE.lg },
  card: { padding: 20, paddingBottom: SPACE.md },
}));
