import { PROFILE_ID, profileDefaults, type Profile } from '@meal-prep/core/records/profile';
import { saveChanges, useRecords, type Records } from './records';

export const profileOf = (records: Records = useRecords.getState()): Profile =>
  records.profile.get(PROFILE_ID) ?? profileDefaults;

export const saveProfile = (set: Partial<Profile>): Promise<boolean> =>
  saveChanges([{ collection: 'profile', id: PROFILE_ID, set }]);
