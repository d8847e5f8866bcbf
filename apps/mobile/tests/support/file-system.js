// Stands in for expo-file-system, on real folders.
const fs = require('node:fs');
const { dirname, basename, join } = require('node:path');

const pathOf = (parts) => join(...parts.map((part) => (part.uri ?? part).replace('file://', '')));

class Entry {
  constructor(...parts) {
    this.path = pathOf(parts);
    this.uri = `file://${this.path}`;
    this.name = basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class File extends Entry {
  async write(bytes) {
    if (!fs.existsSync(dirname(this.path))) throw new Error('The folder does not exist.');
    // Android writes what fits, and reports no error.
    fs.writeFileSync(this.path, bytes.slice(0, device.roomInBytes));
  }
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  open() {
    const handle = {
      offset: 0,
      readBytes: async (length) => (await this.bytes()).slice(handle.offset, handle.offset + length),
      close() {},
    };
    return handle;
  }
}

class Directory extends Entry {
  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

const Paths = { document: new Directory(outside.folder, 'documents'), cache: new Directory(outside.folder, 'cache') };
Paths.document.create();
Paths.cache.create();

module.exports = { File, Directory, Paths, FileMode: { ReadOnly: 'r' } };
