/** How times and dates are written. The names of days and months stay in English. */
export interface TimeStyle {
  twelveHour: boolean;
  monthFirst: boolean;
}

/** Read from how the locale writes 22 November at 15:00. With no locale, it is the browser's. */
export function timeStyleOf(locale?: string): TimeStyle {
  const parts = { day: "numeric", month: "numeric", hour: "numeric" } as const;
  const western = { calendar: "gregory", numberingSystem: "latn" };
  const sample = new Date(2001, 10, 22, 15);
  const written = new Intl.DateTimeFormat(locale, { ...parts, ...western }).format(sample);
  return {
    twelveHour: !written.includes("15"),
    monthFirst: written.indexOf("11") < written.indexOf("22"),
  };
}
