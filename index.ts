// The phones' entry. The web build starts from index.web.tsx.
import "expo-router/entry";
