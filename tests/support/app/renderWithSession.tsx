import { act, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { useMemberSession } from '@/features/Membership/hooks/useMemberSession';

import { flushUpdates } from './advanceTime';
import { restartTestServices, type TestServices } from './createTestServices';
import { renderWithServices } from './renderWithServices';

function MemberSession({ children }: { children: ReactElement }) {
  useMemberSession();
  return children;
}

/** renderWithServices with the session work of the app's root, which sends the mutation queue. */
export function renderWithSession(element: ReactElement, services: TestServices) {
  return renderWithServices(<MemberSession>{element}</MemberSession>, services);
}

/** Closes the app and starts it again from storage. */
export async function restartWithSession(element: ReactElement, services: TestServices): Promise<void> {
  screen.unmount();
  await renderWithSession(element, await restartTestServices(services));
}

export async function setOnline(services: TestServices, isOnline: boolean): Promise<void> {
  act(() => services.network.setOnline(isOnline));
  await flushUpdates();
}
