import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

/** Seeded choices, for a test whose next step depends on the state that it has reached. */
export function dice(seed) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const between = (least, most) => uniformInt(generator, least, most);
  return {
    between,
    chance: percent => between(1, 100) <= percent,
    pick: choices => choices[between(0, Math.max(choices.length - 1, 0))],
  };
}
