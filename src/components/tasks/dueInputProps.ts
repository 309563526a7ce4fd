import type { FieldWords } from "../ui/FieldFrame";

export interface DueInputProps extends FieldWords {
  /** An ISO time, or null for none. In a browser it is "" while only half is typed. */
  value: string | null;
  /** It asks for a time of day, and its value is like "06:00". */
  timeOnly?: boolean;
  onChange: (dueAt: string | null) => void;
}
