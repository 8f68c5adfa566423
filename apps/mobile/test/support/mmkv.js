const { createMockMMKV } = require("react-native-mmkv/src/createMMKV/createMockMMKV");

const { MmkvFile, PAGE_BYTES } = require("../../../../packages/core/test/storage/mmkv-file");

/** By id: `{ mmkv, config, bytes, layout, fault }`. A test sets `fault` to make `clearAll` throw. */
const files = new Map();
const disk = { files, full: false };

/**
 * The library's mock, plus what its C++ does with the file: values are only ever appended, and
 * `clearAll` cuts the file to one page and rewinds, without overwriting that page. `trim` moves
 * the live values to the front and leaves what lies behind them. `layout` follows the file's size.
 */
function createMMKV(config) {
  const mmkv = createMockMMKV(config);
  const { set, remove, clearAll } = mmkv;
  const file = { mmkv, config, bytes: "", layout: new MmkvFile(), fault: undefined };
  const entries = new Map();
  let end = 0;
  const append = (text) => {
    file.bytes = file.bytes.slice(0, end) + text + file.bytes.slice((end += text.length));
  };
  Object.defineProperty(mmkv, "byteSize", { get: () => end });
  files.set(config.id, file);
  return Object.assign(mmkv, {
    set(key, value) {
      if (disk.full) throw new Error(`Failed to set value for key "${key}"!`);
      const entry = key + (typeof value === "string" ? value : Buffer.from(value).toString());
      entries.set(key, entry);
      append(entry);
      file.layout.put(key, value.byteLength ?? value.length);
      set(key, value);
    },
    remove(key) {
      entries.delete(key);
      file.layout.put(key, undefined);
      return remove(key);
    },
    trim() {
      file.layout.trim();
      end = 0;
      append([...entries.values()].join(""));
      file.bytes = file.bytes.slice(0, file.layout.size);
    },
    clearAll() {
      if (file.fault) throw file.fault;
      file.bytes = file.bytes.slice(0, PAGE_BYTES);
      file.layout.clear();
      entries.clear();
      end = 0;
      clearAll();
    },
  });
}

module.exports = { createMMKV, deleteMMKV: jest.fn(), disk };
