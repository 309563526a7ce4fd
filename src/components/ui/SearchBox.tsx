import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { TextInput, View } from "react-native";
import { LIMITS } from "../../../domain/limits";
import { IconButton } from "./buttons";
import { useWellStyles } from "./FieldFrame";
import { Icon } from "./Icon";
import { Row } from "./layout";
import { usePalette } from "./themed";
import { useLargeText } from "./useLargeText";

const TYPING_PAUSE_MS = 200;

interface SearchBoxProps {
  label: string;
  /** Called with the trimmed text once typing pauses. To empty the box, change its `key`. */
  onSearch: (text: string) => void;
  /** What it holds as it opens. */
  initial?: string;
  autoFocus?: boolean;
}

export function SearchBox({
  label,
  onSearch,
  initial = "",
  autoFocus,
}: SearchBoxProps): ReactElement {
  const styles = useWellStyles();
  const palette = usePalette();
  const [typed, setTyped] = useState<string>();
  const [focused, setFocused] = useState(false);
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    if (typed === undefined) return;
    const timer = setTimeout(() => search(typed.trim()), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <View style={[styles.well, styles.search, focused && styles.focused]}>
      <Icon name="search" size={18} tone="quiet" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.quiet}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxLength={LIMITS.search}
        value={typed ?? initial}
        onChangeText={setTyped}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {!!(typed ?? initial) && (
        <IconButton kind="plain" icon="x" label="Clear search" onPress={() => setTyped("")} />
      )}
    </View>
  );
}

/** A search box with chips beside it, or under it when text is large. */
export function SearchRow({
  children,
  ...search
}: SearchBoxProps & { children: ReactNode }): ReactElement {
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: useLargeText() ? "100%" : 0 }}>
        <SearchBox {...search} />
      </View>
      {children}
    </Row>
  );
}
