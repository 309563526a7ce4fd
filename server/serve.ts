import type { AddressInfo } from "node:net";
import { buildApp } from "./app";
import type { Api, Routes } from "./http/routes";
import type { Site } from "./site";

export interface Serving {
  app: Api;
  url: string;
  /** Lets the requests in hand finish, then closes the store. */
  close(): Promise<void>;
}

export async function serve(site: Site, extend?: Routes): Promise<Serving> {
  const { HOST: host, PORT: port } = site.settings;
  const app = await buildApp(site, extend);
  await app.listen({ host, port });
  const shownHost = ["0.0.0.0", "::"].includes(host)
    ? "localhost"
    : host.includes(":")
      ? `[${host}]`
      : host;
  return {
    app,
    url: `http://${shownHost}:${(app.server.address() as AddressInfo).port}`,
    close: async () => {
      await app.close();
      await site.store.close();
    },
  };
}
