import { EditQuestionScreen } from '@/features/questions/QuestionForm';

export default EditQuestionScreen;
