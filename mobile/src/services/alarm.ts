import { Vibration } from 'react-native';

/** A phone needs no leave to vibrate, and its notification brings the sound. */
export const armAlarm = (): void => undefined;

export const soundAlarm = (): void => Vibration.vibrate([0, 500, 250, 500]);
