/** Translated and ready to draw. iOS stores it in UserDefaults, so no field may be null. */
export interface WidgetContent {
  /** Beside the logo: the app's name, or the state of the active ride. */
  caption: string;
  title: string;
  buttonLabel: string;
  /** The link that a tap anywhere on the widget opens. */
  url: string;
}

/** Redraws every placed widget, and keeps `content` for those that are placed later. */
export type UpdateWidget = (content: WidgetContent) => Promise<void>;
