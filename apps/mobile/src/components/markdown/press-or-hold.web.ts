const HOLD_MS = 500;

let timer: ReturnType<typeof setTimeout> | undefined;
let wasHeld = false;
const cancel = () => clearTimeout(timer);

/** react-native-web's `Text` has no `onLongPress`. */
export function pressOrHold(onPress: (() => void) | undefined, onHold: () => void) {
  return {
    onPress: onPress && (() => (wasHeld ? void (wasHeld = false) : onPress())),
    onPointerDown() {
      cancel();
      wasHeld = false;
      timer = setTimeout(() => {
        wasHeld = true;
        onHold();
      }, HOLD_MS);
    },
    onPointerUp: cancel,
    onPointerLeave: cancel,
    onPointerCancel: cancel,
  };
}
