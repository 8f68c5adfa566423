/** In a browser, that key is Escape. */
export function takeBackKey(onPress: () => void): () => void {
  const onKey = ({ key }: KeyboardEvent) => key === "Escape" && onPress();
  // Captured, since a text input stops its keys from bubbling.
  document.addEventListener("keydown", onKey, true);
  return () => document.removeEventListener("keydown", onKey, true);
}
