/** Waits until the device has saved each text in the storage row that is named with it. */
export function untilSaved(page, texts) {
  return page.waitForFunction(
    wanted =>
      Object.entries(wanted).every(([row, text]) =>
        Object.entries(localStorage).some(
          ([key, value]) => key.endsWith(`/${row}`) && value.includes(text)
        )
      ),
    texts
  );
}
