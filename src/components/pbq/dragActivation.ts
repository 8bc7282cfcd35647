/** Below the distance at which a scroll view takes the touch: 8 dp on Android, 10 pt on iOS. */
export const DRAG_OFFSETS: [number, number] = [-6, 6];

export const DRAG_HOLD_DURATION_MS = 350;
