import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { throttle } from "es-toolkit/function/throttle";
import type { Session } from "../../../domain/schemas/auth";
import { openLiveLink } from "../../api/liveLink";
import { callSignedOut, probeServer } from "../../api/server";
import { photoGone } from "../../api/serverError";
import { type SignInEvents, type SignedInServer, signedInAs } from "../../api/signedIn";
import { clock } from "../../lib/clock";
import { deviceId } from "../../lib/device";
import { newId } from "../../lib/newId";
import { watchOtherTabs } from "../../lib/otherTabs";
import { discardPhoto, keptPhotoForm } from "../../lib/queuedPhotos";
import { serverUrl } from "../../api/serverUrl";
import { ALL_TOPICS, type ReadCache, createReadCache } from "../cache/cache";
import { useConnection } from "../../lib/connection";
import { type Drafts, openDrafts } from "./drafts";
import { refusalMessage } from "../outbox/answers";
import { backoffMs } from "../outbox/retryQueue";
import { type Outbox, openOutbox } from "../outbox/outbox";
import { type Sender, sendBatch, sendEntry } from "../outbox/sendEntry";
import { offerUndo } from "../outbox/undoToasts";
import { type Pushes, startPushes } from "../notifications/pushes";
import { openStayConnected } from "../notifications/stayConnected";
import { storageOwner } from "../../lib/storageOwner";
import { type SavedCache, eraseSavedCaches, keepCacheSaved } from "../cache/savedCache";
import { type StoredMap, storedMapOf } from "../../lib/storedMap";
import { showToast } from "../toasts";

const RESUME_AT_MOST_EVERY_MS = 2000;

/** All that belongs to one person while they are signed in on this device. */
export interface UserSession {
  personId: string;
  /** The person and their server, as the device's storage names them. */
  owner: string;
  server: SignedInServer;
  outbox: Outbox;
  drafts: Drafts;
  cache: ReadCache;
  restoreLateRows: SavedCache["restoreLateRows"];
  pushes: Pushes;
  /** Stops all work, as when the app closes. What is on disk stays. */
  pause: () => Promise<void>;
  /** Also erases the cache and the phone's alerts. Unsent edits and drafts stay, for this person's next sign-in. */
  end: () => Promise<void>;
}

export function warnOfStorage(): void {
  showToast({
    tone: "danger",
    message: "This device could not save your work. Keep the app open until it has synced.",
  });
}

function personalMap<Row>(name: string, owner: string): StoredMap<Row> {
  return storedMapOf({
    disk: AsyncStorage,
    prefix: `${name}/${owner}/`,
    makeRoom: () => eraseSavedCaches(),
    onFailure: warnOfStorage,
  });
}

async function photoBody(photoId: string): Promise<FormData> {
  const form = await keptPhotoForm(photoId);
  if (!form) throw photoGone();
  return form;
}

function openPersonalOutbox(
  owner: string,
  server: SignedInServer,
  cache: ReadCache
): Promise<Outbox> {
  const sender = (): Sender => ({ call: server.call, clock, deviceId: deviceId() });
  return openOutbox({
    saved: personalMap("outbox", owner),
    clock,
    newKey: newId,
    restMs: backoffMs,
    async send(entry, signal) {
      const body = entry.photoId ? await photoBody(entry.photoId) : entry.call.body;
      return sendEntry(sender(), { ...entry, call: { ...entry.call, body } }, signal);
    },
    sendBatch: entries => sendBatch(sender(), entries),
    onAnswered(entry) {
      cache.refresh(...entry.topics);
      if (entry.state === "rejected") showToast({ tone: "danger", message: refusalMessage(entry) });
    },
    onReleased({ photoId }) {
      if (photoId) discardPhoto(photoId).catch(warnOfStorage);
    },
  });
}

/** One person's tabs share one queue, or an edit left in a closed tab would undo later ones. */
function shareWithOtherTabs(outbox: Outbox, personId: string): () => void {
  return watchOtherTabs((row, text) => {
    const [name, owner, key = ""] = row.split("/");
    if (name === "outbox" && owner === personId) {
      void outbox.follow(key, text ? JSON.parse(text) : undefined);
    }
  });
}

export async function startUserSession(
  session: Session,
  events: SignInEvents
): Promise<UserSession> {
  const personId = session.user.id;
  const owner = await storageOwner(personId);
  const server = signedInAs(session, callSignedOut, events);
  const cache = createReadCache();
  let warnedOfCache = false;

  await eraseSavedCaches(owner);
  const drafts = await openDrafts(personalMap("drafts", owner));
  const stayConnected = await openStayConnected(personalMap("settings", owner));
  const savedCache = await keepCacheSaved(cache.queries, owner, () => {
    if (!warnedOfCache) {
      showToast({ tone: "danger", message: "This device is full, so less will open offline." });
    }
    warnedOfCache = true;
  });
  const outbox = await openPersonalOutbox(owner, server, cache);
  const link = openLiveLink(serverUrl, server, probeServer);
  const pushes = startPushes({
    link,
    server,
    outbox,
    cache,
    stayConnected,
    saved: personalMap("alerts", owner),
  });

  const running = new AbortController();
  // This is throttled, because one call that keeps failing among others that work would keep causing it.
  const resume = throttle(
    () => {
      outbox.retry();
      cache.refresh(...ALL_TOPICS);
    },
    RESUME_AT_MOST_EVERY_MS,
    { signal: running.signal }
  );
  const watchers = [
    link.listen(message => {
      // Change events are not stored, so anything may have changed while the link was down.
      if (message.type === "ready") resume();
      if (message.type === "changed") cache.refresh(...message.topics);
    }),
    outbox.store.subscribe(({ flow }) => cache.defer(flow === "replaying")),
    shareWithOtherTabs(outbox, personId),
    offerUndo(outbox),
    useConnection.subscribe(({ offline }) => offline || resume()),
    focusManager.subscribe(awake => awake && outbox.retry()),
  ];

  async function pause(): Promise<void> {
    running.abort();
    for (const stop of [...watchers, savedCache.stop, pushes.pause]) stop();
    for (const part of [link, server, cache]) part.close();
    await outbox.close();
  }

  async function end(): Promise<void> {
    await Promise.all([pushes.end(), pause()]);
    await eraseSavedCaches();
    await outbox.forgetSent();
  }

  const { restoreLateRows } = savedCache;
  return { personId, owner, server, outbox, drafts, cache, restoreLateRows, pushes, pause, end };
}
