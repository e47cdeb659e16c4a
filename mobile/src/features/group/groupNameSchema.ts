import { createRequiredTextInputSchema } from '@/domain/formSchemas';
import { MAX_GROUP_NAME_LENGTH } from '@/domain/group';

export const groupNameSchema = createRequiredTextInputSchema(MAX_GROUP_NAME_LENGTH);
