import { usePathname } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { pluralize } from "../../../domain/text";
import { useLasting } from "../../hooks/useLasting";
import { useOutboxEntries, useWaitingCount } from "../../hooks/useOutbox";
import { BRIEF_GAP_MS, useOffline, useOutage } from "../../lib/connection";
import type { OutboxEntry } from "../../store/outbox/edits";
import type { Outbox } from "../../store/outbox/outbox";
import { useUserSession } from "../../store/session/signIn";
import { SPACE, type Tone } from "../../theme";
import { AppText } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { askToConfirm } from "../ui/dialogs";
import { type Glyph, Icon } from "../ui/Icon";
import { Row } from "../ui/layout";
import { useTints } from "../ui/themed";
import { RejectedEdits } from "./RejectedEdits";

interface StripProps {
  tone: Tone;
  icon: Glyph;
  message: string;
  children: ReactNode;
}

function Strip({ tone, icon, message, children }: StripProps): ReactElement {
  return (
    <Row wrap role="status" aria-live="polite" style={[styles.strip, useTints()[tone]]}>
      <Row style={styles.message}>
        <Icon name={icon} size={16} tone={tone} />
        <AppText kind="smallStrong" tone={tone} style={styles.words}>
          {message}
        </AppText>
      </Row>
      {children}
    </Row>
  );
}

async function offerToSkip(outbox: Outbox): Promise<void> {
  const stuck = outbox.firstInLine();
  if (!stuck) return;
  const agreed = await askToConfirm({
    title: "Skip this edit?",
    message: `${stuck.summary}. The server keeps failing on it, and later edits wait for it. What you typed is kept for you to copy.`,
    confirmLabel: "Skip it",
    cancelLabel: "Keep trying",
    danger: true,
  });
  if (agreed) await outbox.skip(stuck.key);
}

function WaitingStrip(): ReactElement | null {
  const { outbox } = useUserSession();
  const offline = useOutage();
  const waiting = useWaitingCount();
  const failing = useStore(outbox.store, state => state.flow === "failing");
  // After an outage the queue still counts as failing, until its next try has had time to get through.
  const serverTrouble = useLasting(!useOffline() && failing, BRIEF_GAP_MS);
  // Admin saves at once or not at all, so there nothing is promised.
  const promise = usePathname().startsWith("/admin") ? "" : " – changes will sync";
  if (!offline && !serverTrouble) return null;
  return (
    <Strip
      tone="warning"
      icon={offline ? "wifi-off" : "refresh-cw"}
      message={(offline ? "Offline" : "Server trouble") + promise}
    >
      <Row style={!offline && styles.ownLine}>
        {waiting > 0 && (
          <AppText kind="small" tone="warning" style={styles.words}>
            {pluralize(waiting, "edit")} waiting
          </AppText>
        )}
        {!offline && (
          <ActionButton kind="plain" label="Skip edit" onPress={() => void offerToSkip(outbox)} />
        )}
      </Row>
    </Strip>
  );
}

function RejectedStrip({ entries }: { entries: OutboxEntry[] }): ReactElement {
  const [reviewing, setReviewing] = useState(false);
  return (
    <>
      <Strip
        tone="danger"
        icon="alert-triangle"
        message={`${pluralize(entries.length, "edit was", "edits were")} not saved`}
      >
        <ActionButton kind="plain" label="Review" onPress={() => setReviewing(true)} />
      </Strip>
      {reviewing && <RejectedEdits entries={entries} onClose={() => setReviewing(false)} />}
    </>
  );
}

/** The offline and not-saved banners. They stand above the pages, so they cover nothing. */
export function SyncBanners(): ReactElement {
  const rejected = useOutboxEntries(entry => entry.state === "rejected");
  return (
    <>
      <WaitingStrip />
      {rejected.length > 0 && <RejectedStrip entries={rejected} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: "space-between", paddingHorizontal: SPACE.lg, rowGap: 0 },
  message: { flexShrink: 1 },
  ownLine: { flexGrow: 1, justifyContent: "space-between" },
  words: { paddingVertical: SPACE.sm },
});
