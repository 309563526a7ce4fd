import { once } from "es-toolkit/function/once";
import { type TimeStyle, timeStyleOf } from "./localeTimeStyle";

export const deviceTimeStyle: () => TimeStyle = once(() => timeStyleOf());
