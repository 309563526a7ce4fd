// React Native has Event and EventTarget but no MessageEvent, which partysocket makes for each frame.
globalThis.MessageEvent ??= class extends Event {} as unknown as typeof MessageEvent;
