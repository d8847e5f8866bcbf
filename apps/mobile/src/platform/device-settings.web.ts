/** No page may open the browser's settings. */
export const openDeviceSettings = async (): Promise<boolean> => false;
