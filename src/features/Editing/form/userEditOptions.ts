import type { SetValueConfig } from 'react-hook-form';

/** Makes `setValue` behave like input from the user. */
export const USER_EDIT_OPTIONS: SetValueConfig = { shouldDirty: true, shouldValidate: true };
