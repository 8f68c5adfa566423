const { createMockMMKV } = require("react-native-mmkv/src/createMMKV/createMockMMKV");

const { MmkvFile, PAGE_BYTES } = require("../../../../packages/core/test/storage/mmkv-file");

/** By id: `{ mmkv, config, bytes, layout, fault }`. A test sets `fault` to make `clearAll` throw. */
const files = new Map();
const disk = { files, full: false };

/**
 * The library's mock, plus what its C++ does with the file: values are only ever appended, and
 * `clearAll` cuts the file to one page and rewinds, without overwriting that page. `layout`
 * follows the room that the file takes.
 */
function createMMKV(config) {
  const mmkv = createMockMMKV(config);
  const { set, remove, clearAll } = mmkv;
  const file = { mmkv, config, bytes: "", layout: new MmkvFile(), fault: undefined };
  let end = 0;
  files.set(config.id, file);
  return Object.assign(mmkv, {
    set(key, value) {
      if (disk.full) throw new Error(`Failed to set value for key "${key}"!`);
      const entry = key + (typeof value === "string" ? value : Buffer.from(value).toString());
      file.bytes = file.bytes.slice(0, end) + entry + file.bytes.slice((end += entry.length));
      file.layout.put(key, value.byteLength ?? value.length);
      set(key, value);
    },
    remove(key) {
      file.layout.put(key, undefined);
      return remove(key);
    },
    trim: () => file.layout.trim(),
    clearAll() {
      if (file.fault) throw file.fault;
      file.bytes = file.bytes.slice(0, PAGE_BYTES);
      file.layout.clear();
      end = 0;
      clearAll();
    },
  });
}

module.exports = { createMMKV, deleteMMKV: jest.fn(), disk };
