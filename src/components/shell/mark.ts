/** A carton with a tick on its side, on a grid of 100. The app's icons are drawn from it too. */
export const MARK = {
  carton:
    "M32 22H48V36H23L29 24a3.4 3.4 0 0 1 3-2ZM68 22H52V36H77L71 24a3.4 3.4 0 0 0-3-2ZM22 40H78V71a7 7 0 0 1-7 7H29a7 7 0 0 1-7-7Z",
  tick: "M38 59 47 67 63 51",
};
