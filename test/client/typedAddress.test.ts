import { expect, test } from "vitest";
import { parseServerAddress } from "../../src/lib/typedAddress";

test.each([
  ["tasks.example.com", "https://tasks.example.com"],
  ["  Tasks. Example.com/ \n", "https://tasks.example.com"],
  ["\u200btasks.example.com.", "https://tasks.example.com"],
  ["HTTPS://tasks.example.com:443/app/task/7?by=a@b#top", "https://tasks.example.com"],
  ["<https://tasks.example.com/app>", "https://tasks.example.com"],
  ["https//tasks.example.com", "https://tasks.example.com"],
  ["https:/tasks.example.com:8443", "https://tasks.example.com:8443"],
  ["httpserver.example.com", "https://httpserver.example.com"],
  ["tasks.example.com:3000", "https://tasks.example.com:3000"],
  ["http://tasks.example.com", "http://tasks.example.com"],
  ["192.168.1.20:3000/app", "http://192.168.1.20:3000"],
  ["192.168.1.20:443", "https://192.168.1.20"],
])("%j is the server %s", (typed, origin) => {
  expect(parseServerAddress(typed)).toBe(origin);
});

test.each([
  [" ", /Enter the server's address/],
  ["pia@example.com", /looks like an email/],
  ["https://tasks.example.com@other.example", /looks like an email/],
  ["ftp://tasks.example.com", /not a web address/],
  ["tasks,example.com", /not a web address/],
  ["tasks.example.com:port", /not a web address/],
  ["https://", /not a web address/],
])("%j is refused, with the reason", (typed, reason) => {
  expect(() => parseServerAddress(typed)).toThrow(reason);
});
