import { escape } from "es-toolkit/string/escape";
import Papa from "papaparse";
import type { ImportedPerson } from "../../../../domain/schemas/peopleImport";
import { compareText } from "../../../../domain/text";

/** Without it, Excel reads UTF-8 as its own older encoding. */
const BYTE_ORDER_MARK = "\ufeff";

const STYLE = `
  body { display: grid; grid-template-columns: 1fr 1fr; margin: 0; font: 11pt sans-serif }
  section { padding: 5mm; border: 1px dashed gray; break-inside: avoid; overflow-wrap: anywhere }
  h2 { margin: 0; font-size: 13pt }
  p { margin: 1.5mm 0 0 }
  b { font: bold 13pt monospace }`;

/** Slips are handed out team by team. */
function inHandingOrder(people: ImportedPerson[]): ImportedPerson[] {
  return [...people].sort(
    (a, b) =>
      compareText(a.teamName ?? "", b.teamName ?? "") || compareText(a.displayName, b.displayName)
  );
}

export function slipsCsv(people: ImportedPerson[]): string {
  const fields = ["Name", "Email", "Password", "Team"];
  const data = people.map(one => [one.displayName, one.email, one.password, one.teamName]);
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: true });
}

/** A page of slips to cut apart. `address` is where people sign in. */
export function slipsHtml(people: ImportedPerson[], address: string): string {
  const slips = inHandingOrder(people).map(
    ({ displayName, teamName, email, password }) => `<section>
      <h2 dir="auto">${escape(displayName)}</h2>
      <p dir="auto">${escape(teamName ?? "")}</p>
      <p>Team Tasks: ${escape(address)}</p>
      <p>Email: <b>${escape(email)}</b></p>
      <p>Password: <b>${escape(password ?? "")}</b></p>
      <p>Change it under Profile once you have signed in.</p>
    </section>`
  );
  const head = `<meta charset="utf-8"><title>First passwords</title><style>${STYLE}</style>`;
  return `<!doctype html>${head}${slips.join("")}`;
}
