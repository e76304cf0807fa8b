export * from "./clock";
export * from "./flows";
export * from "./renderApp";
export * from "./systemControls";
export * from "./userActions";
