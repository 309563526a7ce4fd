import axios, { AxiosError } from "axios";
import { afterEach, expect, test } from "vitest";
import { findServer } from "../../src/api/findServer";

const { adapter } = axios.defaults;
afterEach(() => void (axios.defaults.adapter = adapter));

/** As React Native's XMLHttpRequest fails: with the system's reason in place of an answer. */
function failWith(responseText) {
  axios.defaults.adapter = async config => {
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config, { responseText });
  };
}

test.each([
  "java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.",
  "Chain validation failed",
  "The certificate for this server is invalid.",
])("a certificate is named as the cause when the system says %j", async reason => {
  failWith(reason);
  await expect(findServer("https://tasks.example.com")).rejects.toThrow(/does not trust/);
});

test("any other failure names the address that was tried", async () => {
  failWith("Unable to resolve host");
  await expect(findServer("https://tasks.example.com")).rejects.toThrow(
    "No Team Tasks server answers at https://tasks.example.com."
  );
});
