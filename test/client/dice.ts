import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

export function dice(seed) {
  const generator = xoroshiro128plus(seed);
  const below = limit => uniformInt(generator, 0, limit - 1);
  return { below, pick: items => items[below(items.length)] };
}
