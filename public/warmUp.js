// A browser takes long over the first use of its locale data and of its storage. The first screen
// needs both, so they are loaded here, while the app's script is still on its way.
new Worker("/app/warmUpLocale.js");
localStorage.key(0);
