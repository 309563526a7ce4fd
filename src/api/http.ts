import axios, { type AxiosError, type AxiosResponse } from "axios";
import type { ErrorAnswer } from "../../domain/schemas/common";
import { type Clock, clock as appClock } from "../lib/clock";
import { ServerError, noAnswer } from "./serverError";

const CALL_PATIENCE_MS = 10_000;
const UPLOAD_PATIENCE_MS = 120_000;

export const UNTRUSTED_CERTIFICATE =
  "This device does not trust the server's certificate. Check the device's date, then tell your administrator.";

export interface ServerCall {
  /** GET unless given. */
  method?: "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  params?: Record<string, string>;
  /** Sent as JSON, or as multipart if it is FormData. */
  body?: unknown;
  headers?: Record<string, string>;
  /** For a call that the server may take longer than ten seconds over. */
  timeoutMs?: number;
  /** Stops an upload. */
  signal?: AbortSignal;
  /** Told how many bytes of the answer have arrived. */
  onProgress?: (bytes: number) => void;
}

/** Resolves with our server's 2xx answer, and otherwise throws a ServerError. */
export type Caller = <Answer = void>(call: ServerCall) => Promise<Answer>;

/** A proxy's 502 and a Wi-Fi portal's page are answers too, but say nothing about the call. */
function isOurs({ status, data, headers }: AxiosResponse): boolean {
  if (status === 204 || String(headers["content-type"]).startsWith("text/csv")) return true;
  if (typeof data !== "object" || data === null) return false;
  return status < 300 || (typeof data.code === "string" && typeof data.message === "string");
}

/** React Native leaves the system's reason for a failure where the answer would have been. */
function isAboutCertificate({ request }: AxiosError): boolean {
  return /certif|trust anchor|chain validation/i.test(request?.responseText ?? "");
}

const zonesByClock = new Map<string, string>();

/** Asking Intl costs more than the rest of a call, so it is asked again only when the zone changes. */
function deviceZone(): string {
  const offsetAndName = new Date().toTimeString().slice("00:00:00".length);
  const zone =
    zonesByClock.get(offsetAndName) ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
  zonesByClock.set(offsetAndName, zone);
  return zone;
}

export function createCaller(
  serverUrl: () => string,
  noteReach: (reached: boolean) => void,
  clock: Clock = appClock
): Caller {
  // No cookies are used, and looking for one would delay each call.
  const http = axios.create({ validateStatus: null, withXSRFToken: false });

  return async <Answer>({
    method,
    path,
    params,
    body,
    headers,
    timeoutMs,
    signal,
    onProgress,
  }: ServerCall) => {
    const isUpload = body instanceof FormData;
    const tellTime = clock.ask();
    let reason: string | undefined;
    const answer = await http
      .request({
        baseURL: serverUrl(),
        method,
        url: path,
        params,
        data: body,
        signal,
        onDownloadProgress: onProgress && (({ loaded }) => onProgress(loaded)),
        timeout: timeoutMs ?? (isUpload ? UPLOAD_PATIENCE_MS : CALL_PATIENCE_MS),
        headers: {
          "Time-Zone": deviceZone(),
          // Left alone, axios labels an empty body as a web form, and on a phone an upload too.
          ...(body === undefined && { "Content-Type": false }),
          ...(isUpload && { "Content-Type": "multipart/form-data" }),
          ...headers,
        },
      })
      .catch((failure: AxiosError) => {
        if (isAboutCertificate(failure)) reason = UNTRUSTED_CERTIFICATE;
      });

    if (!answer || !isOurs(answer)) {
      // A link too weak for a photo may still carry everything else.
      if (!isUpload) noteReach(false);
      throw noAnswer(reason);
    }
    const serverTime = Number(answer.headers["server-time"]);
    if (serverTime) tellTime(serverTime);
    noteReach(true);
    if (answer.status >= 300) throw new ServerError(answer.status, answer.data as ErrorAnswer);
    return answer.data as Answer;
  };
}
