/** Equals the name in app.config.ts. Changing it removes the widgets that riders have placed. */
export const WIDGET_NAME = "RideWidget";
