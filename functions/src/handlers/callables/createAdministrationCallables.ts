import {
  deleteClubRequestSchema,
  findMembersRequestSchema,
  listFeedbackRequestSchema,
  setEditorRoleRequestSchema,
  setFeedbackStatusRequestSchema,
} from '@favonio/domain';
import type { z } from 'zod';

import type { ServiceContext } from '../../BackendDependencies';
import { deleteClub, setEditorRole } from '../../services/administration/clubAdministration';
import { listFeedback, setFeedbackStatus } from '../../services/administration/feedbackReview';
import { findMembers } from '../../services/administration/findMembers';
import { createMemberCallable } from './createMemberCallable';

export function createAdministrationCallables(context: ServiceContext) {
  function createAdminCallable<Input, Output>(
    inputSchema: z.ZodType<Input>,
    callService: (context: ServiceContext, input: Input) => Promise<Output>,
  ) {
    return createMemberCallable(context, { inputSchema, requiredRole: 'admin' }, (input) =>
      callService(context, input),
    );
  }

  return {
    findMembers: createAdminCallable(findMembersRequestSchema, findMembers),
    setEditorRole: createAdminCallable(setEditorRoleRequestSchema, setEditorRole),
    deleteClub: createAdminCallable(deleteClubRequestSchema, deleteClub),
    listFeedback: createAdminCallable(listFeedbackRequestSchema, listFeedback),
    setFeedbackStatus: createAdminCallable(setFeedbackStatusRequestSchema, setFeedbackStatus),
  };
}
