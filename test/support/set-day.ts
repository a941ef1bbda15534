import { openNodeDevice } from '../../dev/node-device/node-device';

export const SET_TIME = new Date('2027-01-07T12:00');

/** The demo farm and generated farms run up to the device's today, so they differ from day to day. */
export const deviceOnSetDay = () => openNodeDevice({ now: () => SET_TIME.getTime() });
