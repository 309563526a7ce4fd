// Runs one read on a connection of its own, and ends. Node loads this file as it is, with no build.
import { parentPort, workerData } from "node:worker_threads";
import Database from "better-sqlite3";

const { file, text, parameters } = workerData;
const database = new Database(file, { readonly: true, fileMustExist: true });
try {
  database.pragma("cache_size = -1000");
  database.pragma("temp_store = memory");
  parentPort.postMessage(database.prepare(text).all(parameters));
} catch (error) {
  // The driver's own errors lose their message on the way to another thread.
  throw new Error(`${error.code}: ${error.message}`, { cause: error });
} finally {
  database.close();
}
