const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives each test file a real demo server, and the network and SQLite of Node, which React Native's set-up hides. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.folder = mkdtempSync(join(tmpdir(), 'field-native-'));
    const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: join(this.folder, 'server') };
    this.server = spawn(process.execPath, [join(__dirname, '../../../server/src/cli.ts'), 'demo'], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    let printed = '';
    this.server.stdout.on('data', (text) => {
      printed += text;
    });
    while (!printed.includes('/office')) await once(this.server.stdout, 'data');
    this.global.outside = {
      folder: this.folder,
      url: printed.match(/(http\S+)\/app/)[1],
      lastCode: () => printed.match(/\d{6}(?= is your)/g).at(-1),
      fetch: (url, { method, headers, body } = {}) => fetch(url, { method, headers: { ...headers }, body }),
      WebSocket,
      sqlite: require('node:sqlite'),
      sharp: require('sharp'),
    };
  }

  async teardown() {
    this.server.kill('SIGKILL');
    await once(this.server, 'exit');
    rmSync(this.folder, { recursive: true, force: true });
    await super.teardown();
  }
};
