import {
  feedbackPageSchema,
  memberPageSchema,
  memberSummarySchema,
  type DeleteClubRequest,
  type FeedbackFilter,
  type PageCursor,
  type SetEditorRoleRequest,
  type SetFeedbackStatusRequest,
} from '@favonio/domain';
import { z } from 'zod';

import type { FirebaseClients } from '@/core/config/createFirebaseClients';
import { callFunction } from '@/core/services/callFunction';

export type AdministrationRepository = ReturnType<typeof createAdministrationRepository>;

export function createAdministrationRepository({ functions }: FirebaseClients) {
  return {
    findMembers(searchText: string, cursor: PageCursor | null) {
      return callFunction(functions, 'findMembers', { searchText, cursor }, memberPageSchema);
    },

    setEditorRole(request: SetEditorRoleRequest) {
      return callFunction(functions, 'setEditorRole', request, memberSummarySchema);
    },

    async deleteClub(request: DeleteClubRequest) {
      await callFunction(functions, 'deleteClub', request, z.null());
    },

    listFeedback(filter: FeedbackFilter, cursor: PageCursor | null) {
      return callFunction(functions, 'listFeedback', { ...filter, cursor }, feedbackPageSchema);
    },

    async setFeedbackStatus(request: SetFeedbackStatusRequest) {
      await callFunction(functions, 'setFeedbackStatus', request, z.null());
    },
  };
}
