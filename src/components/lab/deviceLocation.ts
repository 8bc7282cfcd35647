export type DeviceTab = 'terminal' | 'configure';

/** With a null `tab`, the overview is shown and the device is only selected. */
export type DeviceLocation = { deviceId: string; tab: DeviceTab | null };
