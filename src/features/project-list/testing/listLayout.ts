// Jest has no layout. Without these sizes every row measures 0, and FlashList mounts them all.
const viewport = { x: 0, y: 0, width: 390, height: 700 };

export const measureParentSize = () => viewport;
export const measureFirstChildLayout = () => viewport;
export const measureItemLayout = () => ({ ...viewport, height: 130 });
export const areDimensionsEqual = (first: number, second: number) => first === second;
export const areDimensionsNotEqual = (first: number, second: number) => first !== second;
export const roundOffPixel = Math.round;
