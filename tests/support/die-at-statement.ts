// Loaded into a command with `--import`, this kills it just before the first SQL statement that matches `DIE_AT`.

import { DatabaseSync } from 'node:sqlite';
import pg from 'pg';

const fatal = new RegExp(process.env.DIE_AT as string);

function watch<Owner extends object>(owner: Owner, method: keyof Owner): void {
  owner[method] = new Proxy(owner[method] as Owner[keyof Owner] & (() => unknown), {
    apply(original, self, args) {
      if (fatal.test(String(args[0]))) process.kill(process.pid, 'SIGKILL');
      return Reflect.apply(original, self, args);
    },
  });
}

watch(DatabaseSync.prototype, 'prepare');
watch(pg.Client.prototype, 'query');
