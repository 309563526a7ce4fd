/** The error codes that a client acts on. For any other, it shows the message. */
export const ErrorCode = {
  AccountDisabled: "account_disabled",
  /** 404 to a repeated write that did succeed, but whose record the caller can no longer see. */
  AlreadyApplied: "already_applied",
  /** 409 to an edit of a field that someone else has changed since its author saw the task. */
  ChangedMeanwhile: "changed_meanwhile",
} as const;

export const ACCOUNT_DISABLED_MESSAGE = "Account disabled, contact your administrator";
