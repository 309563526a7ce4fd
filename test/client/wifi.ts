import { once } from "node:events";
import { createServer, request as forward } from "node:http";
import { connect } from "node:net";

/** The outbox's edits in a request, whether alone or in a batch. One that was not tried has no status. */
export function editsIn({ method, url, headers, body, status, answer }) {
  const key = headers["idempotency-key"];
  if (url !== "/batch") return key ? [{ key, method, url, body: String(body), status }] : [];
  const { answers = [] } = JSON.parse(answer || "{}");
  return JSON.parse(body).writes.map((write, index) => ({
    key: write.idempotencyKey,
    method: write.method,
    url: write.path,
    body: JSON.stringify(write.body),
    status: answers[index]?.status,
    answer: answers[index]?.body,
  }));
}

/**
 * A loopback relay to the test's own server that misbehaves on demand. `wifi.fault` is asked about
 * each request, and may answer "drop" (never arrives), "lose" (applied, but the answer is lost),
 * "portal" (HTML with 200), "502", "500", "429" or "401". It may be async, to hold a request up.
 */
export async function startWifi(serverUrl) {
  const { hostname: host, port } = new URL(serverUrl);
  const sockets = new Set();
  const track = socket => {
    sockets.add(socket);
    socket.on("error", () => {}).on("close", () => sockets.delete(socket));
    return socket;
  };

  const relay = createServer(async (request, reply) => {
    const chunks = [];
    try {
      for await (const chunk of request) chunks.push(chunk);
    } catch {
      return;
    }
    const { method, url, headers } = request;
    const seen = { method, url, headers, body: Buffer.concat(chunks), status: 0, answer: "" };
    wifi.requests.push(seen);
    const fault = wifi.down ? "drop" : await wifi.fault(seen);

    if (fault === "drop") return request.socket.destroy();
    if (fault === "portal" || fault === "502") {
      reply.writeHead(fault === "portal" ? 200 : 502, { "Content-Type": "text/html" });
      return reply.end("<html><body>Please sign in to the guest network</body></html>");
    }
    if (fault && fault !== "lose") {
      reply.writeHead(Number(fault), { "Content-Type": "application/json" });
      return reply.end(JSON.stringify({ code: "simulated", message: `Simulated ${fault}` }));
    }
    forward({ host, port, method, path: url, headers }, answer => {
      seen.status = answer.statusCode;
      if (url === "/batch") answer.on("data", chunk => (seen.answer += chunk));
      if (fault === "lose") return answer.resume().on("end", () => request.socket.destroy());
      answer.headers["server-time"] = String(
        Number(answer.headers["server-time"]) + wifi.timeAhead
      );
      answer.pipe(reply.writeHead(answer.statusCode, answer.headers));
    })
      .on("error", () => request.socket.destroy())
      .end(seen.body);
  });

  relay.on("connection", track).on("upgrade", ({ url, headers }, near) => {
    if (wifi.down || !wifi.carriesSockets) return near.destroy();
    const far = track(connect(Number(port), host));
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    far.write(`GET ${url} HTTP/1.1\r\n${lines.join("")}\r\n`);
    near.pipe(far).pipe(near);
    near.on("close", () => far.end());
    far.on("close", () => near.destroy());
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");

  const wifi = {
    url: `http://127.0.0.1:${relay.address().port}`,
    requests: [],
    fault: _request => undefined,
    down: false,
    carriesSockets: true,
    /** Moves on the time that the server tells, for a test in which hours go by. */
    timeAhead: 0,
    /** The requests so far whose "METHOD /path" matches. */
    sent: pattern => wifi.requests.filter(({ method, url }) => pattern.test(`${method} ${url}`)),
    /** The edits that the server has answered so far. */
    edits: () => wifi.requests.flatMap(editsIn).filter(({ status }) => status),
    /** Gives each of the next matching requests one of these faults, in turn. */
    spoil(pattern, ...faults) {
      wifi.fault = ({ method, url }) => pattern.test(`${method} ${url}`) && faults.shift();
    },
    cut() {
      wifi.down = true;
      for (const socket of sockets) socket.destroy();
    },
    mend() {
      Object.assign(wifi, {
        down: false,
        carriesSockets: true,
        timeAhead: 0,
        fault: () => undefined,
      });
    },
    async close() {
      wifi.cut();
      await new Promise(resolve => relay.close(resolve));
    },
  };
  return wifi;
}
