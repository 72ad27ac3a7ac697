import { FirebaseError } from 'firebase/app';

/** Whether the rules allowed a request. Any other failure rejects. */
export async function getAccessResult(request: Promise<unknown>): Promise<'allowed' | 'denied'> {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') {
      return 'denied';
    }
    throw error;
  }
}
