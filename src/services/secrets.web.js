// A browser has no secure storage, so the key lasts only as long as the page.
let aiKey = null;

export const readAiKey = async () => aiKey;
export async function writeAiKey(key) {
  aiKey = key;
}
export const deleteAiKey = () => writeAiKey(null);
