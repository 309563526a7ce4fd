import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { expect, test } from "vitest";
import { connect } from "../support/client";
import {
  cameraPortrait,
  cleanJpeg,
  describeJpeg,
  download,
  flagImage,
  photoForm,
} from "../support/photos";
import { startCompany } from "../support/testServer";

const TWO_MB = 2 * 1024 * 1024;

async function withIssue() {
  const company = await startCompany();
  const { server, picker, lead } = company;
  const issue = await picker.post("/issues", {
    title: "Dent",
    category: "damage",
    severity: "low",
  });
  const path = `/issues/${issue.id}/photos`;
  return {
    ...company,
    issue,
    path,
    upload: (bytes, headers?) => picker.send("POST", path, photoForm(bytes), headers),
    stored: address => download(server.url, lead, `/media/${address}`),
    keys: async () => (await lead.get(`/issues/${issue.id}`)).photoKeys,
  };
}

test("a portrait photo is stored upright, without its location, and with a thumbnail", async () => {
  const { upload, stored } = await withIssue();
  const taken = await cameraPortrait(1200, 1600);
  expect(await describeJpeg(taken)).toMatchObject({ width: 1600, upright: false, metadata: true });
  const { photoKey } = (await upload(taken)).body;

  expect(await describeJpeg(await stored(photoKey))).toEqual(cleanJpeg(1200, 1600));
  expect(await describeJpeg(await stored(`${photoKey}?size=thumb`))).toEqual(cleanJpeg(320, 320));
});

test("other kinds of picture become plain JPEGs, and a small one is not enlarged", async () => {
  const { upload, stored } = await withIssue();
  for (const image of [
    flagImage(40, 30).ensureAlpha(0.8).png(),
    flagImage(40, 30).toColourspace("rgb16").png(),
    flagImage(40, 30).webp(),
    flagImage(40, 30).toColourspace("cmyk").jpeg(),
    flagImage(40, 30).jpeg({ progressive: true }),
  ]) {
    const { photoKey } = (await upload(await image.toBuffer())).body;
    expect(await describeJpeg(await stored(photoKey))).toEqual(cleanJpeg(40, 30));
    const thumb = await describeJpeg(await stored(`${photoKey}?size=thumb`));
    expect(thumb).toEqual(cleanJpeg(40, 30));
  }
});

test("what is not a photo within the limits is refused, and the issue is unharmed", async () => {
  const { picker, issue, path, upload } = await withIssue();
  const jpeg = await flagImage(1600, 1200).jpeg().toBuffer();
  const png = await flagImage().png().toBuffer();
  const padded = size => Buffer.concat([jpeg], size);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  for (const [bytes, status, message] of [
    [Buffer.alloc(0), 400, /empty/],
    [Buffer.from("sku,count\n1,2"), 400, /not a photo/],
    [Buffer.from(svg), 400, /not a photo/],
    [await flagImage().tiff().toBuffer(), 400, /not a photo/],
    [jpeg.subarray(0, jpeg.length / 2), 400, /damaged or incomplete/],
    [png.subarray(0, png.length / 2), 400, /damaged or incomplete/],
    [await flagImage(1601, 2).jpeg().toBuffer(), 400, /1601 × 2 px.*1600 px/],
    [padded(TWO_MB + 1), 413, /at most 2 MB/],
    [padded(4 * TWO_MB), 413, /at most 2 MB/],
  ] as const) {
    const answer = await upload(bytes);
    expect([answer.status, answer.body.message]).toEqual([status, expect.stringMatching(message)]);
  }

  const two = photoForm(jpeg);
  two.append("photo", new Blob([jpeg]), "second.jpg");
  for (const body of [photoForm(jpeg, "file"), two, { photo: "file:///photo.jpg" }, undefined]) {
    const answer = await picker.send("POST", path, body);
    expect([answer.status, answer.body.message]).toEqual([400, expect.stringMatching(/one photo/)]);
  }
  expect(await picker.get(`/issues/${issue.id}`)).toEqual(issue);
  expect((await upload(padded(TWO_MB))).status).toBe(201);
});

test("the grainiest photo is still stored within 2 MB", async () => {
  const { upload, stored } = await withIssue();
  const noise = { type: "gaussian", mean: 128, sigma: 400 } as const;
  const create = { width: 1600, height: 1600, channels: 3, background: "grey", noise } as const;
  const grainy = await sharp({ create }).jpeg({ quality: 75 }).toBuffer();
  const { photoKey } = (await upload(grainy)).body;
  expect((await stored(photoKey)).length).toBeLessThanOrEqual(TWO_MB);
});

test("of seven photos sent at once five are kept, and retrying one adds nothing", async () => {
  const { admin, issue, upload, keys } = await withIssue();
  const jpeg = await flagImage().jpeg().toBuffer();
  const once = { "Idempotency-Key": randomUUID() };
  const [first, repeat] = await Promise.all([upload(jpeg, once), upload(jpeg, once)]);
  const rest = await Promise.all([1, 2, 3, 4, 5, 6].map(() => upload(jpeg)));

  expect(repeat.body).toEqual(first.body);
  expect(rest.map(answer => answer.status).sort()).toEqual([201, 201, 201, 201, 409, 409]);
  expect((await upload(jpeg)).body.message).toBe("An issue can have at most 5 photos");
  expect((await upload(jpeg, once)).body).toEqual(first.body);
  expect((await upload(await flagImage().png().toBuffer(), once)).status).toBe(409);
  expect(await keys()).toHaveLength(5);
  expect(await admin.all(`/audit?entityId=${issue.id}`)).toHaveLength(6);
});

test("a key that the client chose is kept, and never replaces another photo", async () => {
  const { picker, path, keys } = await withIssue();
  const id = randomUUID();
  const jpeg = await flagImage().jpeg().toBuffer();
  await picker.post(`${path}?id=${id}`, photoForm(jpeg));
  expect((await picker.send("POST", `${path}?id=${id}`, photoForm(jpeg))).status).toBe(409);
  expect(await keys()).toEqual([id]);
});

test("only the reporter adds photos, and only those who see the issue fetch them", async () => {
  const { server, lead, colleague, path, upload } = await withIssue();
  const jpeg = await flagImage().jpeg().toBuffer();
  const media = `/media/${(await upload(jpeg)).body.photoKey}`;

  expect((await lead.send("POST", path, photoForm(jpeg))).status).toBe(403);
  expect((await colleague.send("POST", path, photoForm(jpeg))).status).toBe(404);
  expect((await lead.send("GET", media)).headers).toMatchObject({
    "content-type": "image/jpeg",
    "cache-control": "no-store",
  });
  expect((await colleague.send("GET", `${media}?size=thumb`)).status).toBe(404);
  expect((await connect(server.url).send("GET", media)).status).toBe(401);
});

test("announced photos are counted until they arrive, and keep their order if one is late", async () => {
  const { picker, lead } = await startCompany();
  const photoIds = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
  const report = { title: "Dent", category: "damage", severity: "low", photoIds };
  const path = `/issues/${(await picker.post("/issues", report)).id}`;
  for (const place of [2, 0, 1]) {
    await picker.post(
      `${path}/photos?id=${photoIds[place]}`,
      photoForm(await cameraPortrait(30, 40))
    );
  }

  const photoKeys = photoIds.slice(0, 3);
  expect(await lead.get(path)).toMatchObject({ photoKeys, photosToCome: 1 });
  await picker.delete(`${path}/photos-to-come`);
  expect(await lead.get(path)).toMatchObject({ photoKeys, photosToCome: 0 });
});
