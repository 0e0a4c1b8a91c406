/** Side of each marker image in dp, shadow included. */
export const MARKER_SIZES = { courier: 30, pickup: 48, dropOff: 48 };
