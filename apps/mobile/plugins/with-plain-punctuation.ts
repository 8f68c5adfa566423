import { withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

/** The keyboard may already be up when editing begins, so it is told to read the traits again. */
const observerFor = (
  field: "UITextView" | "UITextField",
) => `_ = NotificationCenter.default.addObserver(
      forName: ${field}.textDidBeginEditingNotification, object: nil, queue: .main
    ) { notification in
      guard let field = notification.object as? ${field}, field.smartDashesType != .no else { return }
      field.smartDashesType = .no
      field.smartQuotesType = .no
      field.reloadInputViews()
    }
    `;

const OBSERVERS = observerFor("UITextView") + observerFor("UITextField");
const END_OF_LAUNCH = "return super.application(application, didFinishLaunchingWithOptions:";

/**
 * Keeps iOS from turning `--flag` and `"text"` into a dash and curly quotes as they are typed.
 * `TextInput` has no prop for it, and its ASCII keyboard would bar emoji and other scripts.
 */
const withPlainPunctuation: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegate) => {
    const { contents } = delegate.modResults;
    if (contents.includes(OBSERVERS)) return delegate;
    if (!contents.includes(END_OF_LAUNCH)) {
      throw new Error("The launch method of AppDelegate.swift does not end as expected.");
    }
    delegate.modResults.contents = contents.replace(END_OF_LAUNCH, OBSERVERS + END_OF_LAUNCH);
    return delegate;
  });

export default withPlainPunctuation;
