import { compact } from "es-toolkit/array/compact";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Candidate } from "../../../domain/schemas/team";
import type { Share } from "../../../domain/shareOut";
import { inThousands, pluralize } from "../../../domain/text";
import { loadWords } from "../team/figures";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { LinkRow } from "../ui/rows";
import { useLargeText } from "../ui/useLargeText";
import type { CandidateWords } from "./CandidateSheet";
import type { News } from "./taskNews";

interface CandidateRowProps extends CandidateWords {
  person: Candidate;
  /** While tasks are shared out, this is the person's share, or null until they are ticked. */
  share?: Share<Candidate> | null;
  onPress: () => void;
}

function loadNews({ load: { open, overdue, dueToday } }: Candidate): News[] {
  return compact<News | false>([
    { label: `${inThousands(open)} open`, tone: "quiet" },
    overdue > 0 && { label: `${inThousands(overdue)} overdue`, tone: "danger" },
    overdue === 0 && dueToday > 0 && { label: `${inThousands(dueToday)} due today`, tone: "quiet" },
  ]);
}

function shareNews({ tasks, openAfter }: Share<Candidate>): News[] {
  return [
    { label: `Gets ${pluralize(tasks.length, "task")}`, tone: "brand" },
    { label: `then ${inThousands(openAfter)} open`, tone: "quiet" },
  ];
}

export function CandidateRow({
  person,
  post,
  absence,
  share,
  onPress,
}: CandidateRowProps): ReactElement {
  const { displayName, load } = person;
  const largeText = useLargeText();
  const ticks = share !== undefined;
  const news = share ? shareNews(share) : loadNews(person);
  const figures = share ? news.map(({ label }) => label).join(", ") : loadWords(load);
  const about = compact([absence, post]).join(" · ");
  return (
    <LinkRow
      role={ticks ? "checkbox" : "button"}
      aria-checked={ticks ? !!share : undefined}
      aria-label={`${displayName}, ${about}: ${figures}`}
      label={displayName}
      detail={compact([post, absence, largeText && figures]).join("\n")}
      leading={
        <>
          {ticks && (
            <Icon
              name={share ? "check-square" : "square"}
              size={22}
              tone={share ? "brand" : "quiet"}
            />
          )}
          {!largeText && <Avatar name={displayName} tone={absence ? "quiet" : undefined} />}
        </>
      }
      trailing={
        !largeText && (
          // Its width is the same either way, so that a tick moves no row.
          <View style={[styles.figures, ticks && styles.steady]}>
            {news.map(({ label, tone }, at) => (
              <AppText
                key={label}
                kind={at === 0 ? "label" : "caption"}
                tone={at === 0 && tone === "quiet" ? "text" : tone}
              >
                {label}
              </AppText>
            ))}
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: "flex-end" },
  steady: { minWidth: 92 },
});
