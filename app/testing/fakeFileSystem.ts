import { once } from 'node:events';
import fs from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

// The part of expo-file-system that the app uses, on a temporary directory.

const root = fs.mkdtempSync(join(tmpdir(), 'ruisetu-'));

export const Paths = { document: root, cache: root };
export const FileMode = { ReadOnly: 'r', ReadWrite: 'r+' };

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => (part.uri ?? part).replace('file://', '')));
    this.uri = `file://${this.path}`;
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent }) {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }

  write(bytes) {
    fs.writeFileSync(this.path, bytes);
  }

  bytesSync() {
    return fs.readFileSync(this.path);
  }

  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes(bytes) {
        fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  async upload(url, { headers, onProgress }) {
    const [response] = await once(
      request(url, { method: 'POST', headers }).end(this.bytesSync()),
      'response',
    );
    onProgress({ bytesSent: this.size, totalBytes: this.size });
    return { status: response.statusCode, body: await text(response) };
  }
}
