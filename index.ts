// The phones' entry. The web build starts from index.web.tsx.
import "expo-router/entry";
import { startBackgroundSync } from "./src/store/backgroundSync";

// Routes are loaded only when there is a screen to draw, and a background run has none.
startBackgroundSync();
