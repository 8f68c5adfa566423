const { createMockMMKV } = require("react-native-mmkv/src/createMMKV/createMockMMKV");

const PAGE_BYTES = 16_384;

/** By id: `{ mmkv, config, bytes, fault }`. A test sets `fault` to make `clearAll` throw. */
const files = new Map();
const disk = { files, full: false };

/**
 * The library's mock, plus what its C++ does with the file: values are only ever appended, and
 * `clearAll` cuts the file to one page and rewinds, without overwriting that page.
 */
function createMMKV(config) {
  const mmkv = createMockMMKV(config);
  const { set, clearAll } = mmkv;
  const file = { mmkv, config, bytes: "", fault: undefined };
  let end = 0;
  files.set(config.id, file);
  return Object.assign(mmkv, {
    set(key, value) {
      if (disk.full) throw new Error(`Failed to set value for key "${key}"!`);
      const entry = key + (typeof value === "string" ? value : Buffer.from(value).toString());
      file.bytes = file.bytes.slice(0, end) + entry + file.bytes.slice((end += entry.length));
      set(key, value);
    },
    clearAll() {
      if (file.fault) throw file.fault;
      file.bytes = file.bytes.slice(0, PAGE_BYTES);
      end = 0;
      clearAll();
    },
  });
}

module.exports = { createMMKV, deleteMMKV: jest.fn(), disk };
