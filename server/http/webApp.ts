import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import type { Routes } from "./routes";

/** Files whose names carry a hash of their content. */
const FINGERPRINTED = /^(_expo|assets)\//;

export const webAppRoutes: Routes = async (app, { settings }) => {
  if (!settings.webRoot) return;
  const dsn = settings.EXPO_PUBLIC_SENTRY_DSN;
  await app.register(helmet, {
    // HTTPS, and so HSTS, is the job of the proxy in front.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", "blob:", "data:", ...(dsn ? [new URL(dsn).origin] : [])],
        imgSrc: ["'self'", "blob:", "data:"],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(fastifyStatic, { root: settings.webRoot, serve: false, preCompressed: true });

  const page = { config: { access: "public" }, schema: { hide: true } } as const;
  app.get("/", page, (_request, reply) => reply.redirect("/app"));
  app.get("/app", page, (_request, reply) => reply.sendFile("index.html"));
  app.get<{ Params: { "*": string } }>("/app/*", page, (request, reply) => {
    const path = request.params["*"];
    if (FINGERPRINTED.test(path)) return reply.sendFile(path, { maxAge: "1y", immutable: true });
    // Any other address without a file's ending is one of the app's screens.
    return reply.sendFile(/\.\w+$/.test(path) ? path : "index.html");
  });
};
